import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { v4 } from "uuid";
import { space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { ErrorText, Txt } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import { pickPhoto, type PhotoSource } from "../../../device/photos";
import { keepPhoto } from "../../../device/photoStore";
import type { PitDraft } from "../pitDraft";
import { RobotPhoto } from "./RobotPhoto";

type Props = {
  photo: PitDraft["photo"];
  onChange(photo: PitDraft["photo"]): void;
};

export function PhotoField({ photo, onChange }: Props): ReactNode {
  const { run, busy, error } = useAction();
  const pick = (source: PhotoSource) => () =>
    run(async () => {
      const uri = await pickPhoto(source);
      if (!uri) return;
      // The picker's own file doesn't outlast a reload, and the form does.
      const id = v4();
      await keepPhoto(id, uri);
      onChange({ id, picked: true });
    });
  return (
    <View style={styles.box}>
      <Txt kind="label">Photo</Txt>
      {photo && <RobotPhoto key={photo.id} id={photo.id} />}
      <ErrorText>{error}</ErrorText>
      <Row style={styles.wrap}>
        <Button
          icon="photo_camera"
          label="Camera"
          spoken="Take a photo with the camera"
          disabled={busy}
          onPress={pick("camera")}
          style={styles.grow}
        />
        <Button
          icon="image"
          label="Library"
          spoken="Choose a photo from the library"
          disabled={busy}
          onPress={pick("library")}
          style={styles.grow}
        />
      </Row>
      {photo && (
        <Button
          variant="plain"
          label="Remove photo"
          onPress={() => onChange(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.label },
  wrap: { flexWrap: "wrap" },
  grow: { flexGrow: 1 },
});
