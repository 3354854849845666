import { useEffect, useState, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { downloadPhoto } from "../api/photos";
import { colors, radius } from "../colors";
import { Icon } from "../components/Icon";
import { Txt } from "../components/Txt";
import { localPhotoUri } from "../device/photoStore";
import { useWorkspace } from "./hooks";

/** A record can arrive before its photo does, so a failed download is tried again. */
const retryMs = 5000;

/** Key it by `id`. */
export function RobotPhoto({
  id,
  thumbnail,
}: {
  id: string;
  thumbnail?: boolean;
}): ReactNode {
  const { linked } = useWorkspace();
  const [kept, setKept] = useState<string>();
  const [failures, setFailures] = useState(0);
  useEffect(() => {
    async function find(): Promise<void> {
      if (linked && !(await localPhotoUri(id))) await downloadPhoto(id);
      const uri = await localPhotoUri(id);
      if (!uri) throw new Error("The photo is not on this phone.");
      setKept(uri);
    }
    const timer = setTimeout(
      () => void find().catch(() => setFailures(failures + 1)),
      failures === 0 ? 0 : retryMs,
    );
    return () => clearTimeout(timer);
  }, [id, failures, linked]);

  if (!kept && thumbnail)
    return (
      <View style={styles.thumbnail}>
        <Icon name="image" color={colors.text.placeholder} />
      </View>
    );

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
      resizeMode={thumbnail ? "cover" : "contain"}
      style={thumbnail ? styles.thumbnail : styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  photo: {
    width: "100%",
    aspectRatio: 4 / 3,
    borderRadius: radius.card,
    backgroundColor: colors.surface.rest,
  },
});
