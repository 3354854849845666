import { useState, type ReactNode } from "react";
import { PixelRatio, Platform, View } from "react-native";
import type { PictureSize } from "./drawingAsPng";

type Props = { size: PictureSize; children: ReactNode };

/**
 * Goes around a drawing that `sharePicture` will save at `size`. iOS paints a drawing at the size of
 * its view, whatever the picture's. So there it is laid out at full size, and only shown smaller.
 */
export function AtPictureSize({ size, children }: Props): ReactNode {
  const [room, setRoom] = useState<number>();
  if (Platform.OS !== "ios") return children;
  const width = size.width / PixelRatio.get();
  return (
    <View
      style={{ aspectRatio: size.width / size.height, overflow: "hidden" }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <View
        style={{
          position: "absolute",
          width,
          transformOrigin: "top left",
          transform: [{ scale: (room ?? width) / width }],
        }}
      >
        {children}
      </View>
    </View>
  );
}
