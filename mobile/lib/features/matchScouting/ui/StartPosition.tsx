import type { Season } from "@toolbox/rules/season";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { arrowMoves } from "../../../components/arrowMoves";
import { Button } from "../../../components/Button";
import { FieldDrawing } from "../../../components/FieldDrawing";
import { tapCounts } from "../../../components/secondTap";
import { turnPoint, type Point } from "../fieldPoint";

type Props = {
  season: Season;
  value: Point | undefined;
  turn?: number;
  onChange?(point: Point | undefined): void;
};

const dot = 26;
/** How far an arrow key moves it, as a share of the field. */
const step = 0.1;

const onField = (share: number): number =>
  Math.round(Math.min(1, Math.max(0, share)) * 100) / 100;

export function StartPosition({
  season,
  value,
  turn = 0,
  onChange,
}: Props): ReactNode {
  const [size, setSize] = useState(1);
  const [x, y] = turnPoint(value ?? [0.5, 0.5], turn);
  const place = (across: number, down: number): void =>
    onChange?.(turnPoint([onField(across), onField(down)], 360 - turn));
  return (
    <>
      <View style={styles.frame}>
        <View
          accessible
          role="img"
          aria-label={
            value
              ? "Field, with the start position marked"
              : "Field, with no start position"
          }
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => onChange !== undefined}
          onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
            tapCounts() && place(locationX / size, locationY / size)
          }
          {...(onChange &&
            arrowMoves(([across, down]) =>
              place(x + across * step, y + down * step),
            ))}
          style={styles.field}
        >
          <View style={styles.drawing}>
            <FieldDrawing field={season.fieldImage} turn={turn} />
            {value && (
              <View
                style={[
                  styles.dot,
                  { left: x * size - dot / 2, top: y * size - dot / 2 },
                ]}
              />
            )}
          </View>
        </View>
      </View>
      {value && onChange && (
        <Button
          variant="plain"
          label="Clear start position"
          onPress={() => onChange(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", maxWidth: 260, alignSelf: "center" },
  field: { width: "100%", aspectRatio: 1 },
  drawing: { flex: 1, pointerEvents: "none" },
  dot: {
    position: "absolute",
    width: dot,
    height: dot,
    borderRadius: radius.control,
    backgroundColor: colors.accent.rest,
  },
});
