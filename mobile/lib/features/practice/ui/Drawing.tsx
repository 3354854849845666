import { memo, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import Svg, { Path, Rect, Text } from "react-native-svg";
import type { Picture } from "../drawing/shapes";

type Props = { picture: Picture; spoken: string; ref?: Ref<Svg> };

/** A picture, as wide as the space that it is given. */
export const Drawing = memo(function Drawing({
  picture,
  spoken,
  ref,
}: Props): ReactNode {
  const { width, height, inks, shapes } = picture;
  return (
    <View
      accessible
      role="img"
      aria-label={spoken}
      style={{ aspectRatio: width / height }}
    >
      <Svg
        ref={ref}
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
      >
        <Rect width={width} height={height} fill={inks.ground} />
        {shapes.map((shape, at) =>
          "text" in shape ? (
            <Text
              key={at}
              x={shape.x}
              y={shape.y}
              fontFamily={inks.font}
              fontSize={shape.size}
              fontWeight={shape.bold ? "bold" : "normal"}
              textAnchor={shape.anchor}
              fill={shape.color}
            >
              {shape.text}
            </Text>
          ) : (
            <Path
              key={at}
              d={shape.path}
              fill="none"
              stroke={shape.color}
              strokeWidth={shape.width}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ),
        )}
      </Svg>
    </View>
  );
});
