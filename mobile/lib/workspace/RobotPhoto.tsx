import { useEffect, useState, type ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import { downloadPhoto } from "../api/photos";
import { colors, radius } from "../colors";
import { Txt } from "../components/Txt";
import { localPhotoUri } from "../device/photoStore";

/** A record can arrive before its photo does, so a failed download is tried again. */
const retryMs = 5000;

/** Key it by `id`. */
export function RobotPhoto({ id }: { id: string }): ReactNode {
  const [kept, setKept] = useState<string>();
  const [failures, setFailures] = useState(0);
  useEffect(() => {
    async function find(): Promise<void> {
      if (!(await localPhotoUri(id))) await downloadPhoto(id);
      setKept(await localPhotoUri(id));
    }
    const timer = setTimeout(
      () => void find().catch(() => setFailures(failures + 1)),
      failures === 0 ? 0 : retryMs,
    );
    return () => clearTimeout(timer);
  }, [id, failures]);

  if (!kept)
    return (
      <Txt>
        {failures > 0
          ? "The photo hasn’t reached this phone yet."
          : "Loading the photo…"}
      </Txt>
    );
  return (
    <Image
      accessible
      accessibilityLabel="Robot photo"
      source={{ uri: kept }}
      resizeMode="contain"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    width: "100%",
    aspectRatio: 4 / 3,
    borderRadius: radius.card,
    backgroundColor: colors.surface.rest,
  },
});
