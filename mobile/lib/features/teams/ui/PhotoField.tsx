import { photoIdOf } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { v4 } from "uuid";
import { space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { showToast } from "../../../components/Toast";
import { ErrorText, Txt } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import {
  pickPhoto,
  useInterruptedPhoto,
  type PhotoSource,
} from "../../../device/photos";
import { keepPhoto } from "../../../device/photoStore";
import { RobotPhoto } from "../../../workspace/RobotPhoto";

type Props = {
  /** Names the form, so that a photo finds it again if Android closes the app behind the camera. */
  formKey: string;
  photoUrl: string | undefined;
  onChange(photoUrl: string | undefined): void;
  /** A photo is on its way until `work` settles. */
  onWork(work: Promise<void>): void;
};

export function PhotoField({
  formKey,
  photoUrl,
  onChange,
  onWork,
}: Props): ReactNode {
  const { run, busy, error } = useAction();
  const photo = photoIdOf(photoUrl);
  async function keep(uri: string | undefined): Promise<void> {
    if (!uri) return;
    // The picker's own file doesn't outlast a reload, and the form does.
    const id = v4();
    await keepPhoto(id, uri);
    onChange(`/media/${id}`);
  }
  function take(picked: Promise<string | undefined>): void {
    const work = picked.then(keep);
    onWork(work);
    run(() => work);
  }
  useInterruptedPhoto(formKey, take);
  const pick = (source: PhotoSource) => () => take(pickPhoto(source, formKey));
  return (
    <View style={styles.box}>
      <Txt kind="label">Photo</Txt>
      {photo && <RobotPhoto key={photo} id={photo} />}
      {busy && <Txt role="status">Preparing the photo…</Txt>}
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
          onPress={() => {
            onChange(undefined);
            showToast("Photo removed", () => onChange(photoUrl));
          }}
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
