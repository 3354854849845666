import { photoIdOf } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { v4 } from "uuid";
import { colors, radius, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { showToast } from "../../../components/Toast";
import { ErrorText, Txt } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import {
  pickPhoto,
  useInterruptedPhoto,
  type PhotoSource,
} from "../../../device/photos";
import { keepPhoto } from "../../../device/photoStore";
import { PhotoThumbnail } from "./PhotoThumbnail";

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
  async function storePhoto(uri: string | undefined): Promise<void> {
    if (!uri) return;
    // The picker's own file doesn't outlast a reload, and the form does.
    const id = v4();
    await keepPhoto(id, uri);
    onChange(`/media/${id}`);
  }
  function take(picked: Promise<string | undefined>): void {
    const work = picked.then(storePhoto);
    onWork(work);
    run(() => work);
  }
  useInterruptedPhoto(formKey, take);
  const pick = (source: PhotoSource) => () => take(pickPhoto(source, formKey));
  return (
    <View style={styles.box}>
      <Txt kind="label" role="status">
        {busy ? "Preparing the photo…" : "Photo"}
      </Txt>
      {/* The photo's place is there from the start, so its arrival moves no choice from under a finger. */}
      <Row style={styles.wrap}>
        <View style={styles.place}>
          {photo ? (
            <PhotoThumbnail
              id={photo}
              title="Photo"
              onRemove={() => {
                onChange(undefined);
                showToast("Photo removed", () => onChange(photoUrl));
              }}
            />
          ) : (
            <Icon name="photo_camera" color={colors.text.placeholder} />
          )}
        </View>
        <Button
          label="Camera"
          spoken="Take a photo with the camera"
          disabled={busy}
          onPress={pick("camera")}
          style={styles.grow}
        />
        <Button
          label="Library"
          spoken="Choose a photo from the library"
          disabled={busy}
          onPress={pick("library")}
          style={styles.grow}
        />
      </Row>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.label },
  wrap: { flexWrap: "wrap" },
  place: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.surface.rest,
  },
  grow: { flexGrow: 1 },
});
