import { stationLabel } from "@toolbox/rules/lineup";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { colors } from "../../../colors";
import { arrowMoves } from "../../../components/arrowMoves";
import { Txt } from "../../../components/Txt";
import type { Point } from "../drawing";
import { markerText, movedBy, type Marker } from "../markers";
import { paintedApart } from "./layers";

/** `side` is the field's and `size` the marker's, both in points. */
type Props = { marker: Marker; side: number; size: number };

export function Robot({
  marker,
  side,
  size,
  style,
  ...view
}: Props & ViewProps): ReactNode {
  const { light, deep } = colors[marker.station.alliance];
  const [x, y] = marker.at;
  const look = {
    width: size,
    height: size,
    borderRadius: size / 6,
    borderWidth: size < 30 ? 1 : 2,
    borderColor: light,
    backgroundColor: deep,
    transform: [
      { translateX: x * side - size / 2 },
      { translateY: y * side - size / 2 },
    ],
  };
  return (
    <View {...view} style={[styles.robot, look, style]}>
      {size >= 30 && (
        <Txt
          kind="badge"
          allowFontScaling={false}
          color={colors.text.white}
          style={{ fontSize: 0.28 * size }}
        >
          {markerText(marker)}
        </Txt>
      )}
    </View>
  );
}

/** A quarter of a tile. */
const step = 1 / 24;

/** A marker that the arrow keys and a screen reader's actions move. The pad does the dragging. */
export function MovableRobot({
  onMove,
  ...robot
}: Props & { onMove(at: Point): void }): ReactNode {
  const { station, team, at } = robot.marker;
  const [across, down] = at.map((share) => Math.round(100 * share));
  return (
    <Robot
      {...robot}
      {...arrowMoves(([x, y]) =>
        onMove(movedBy(at, { from: [0, 0], to: [x * step, y * step] })),
      )}
      accessible
      role="button"
      aria-label={`${stationLabel(station)} robot${team ? ` ${team}` : ""}, ${across}% across, ${down}% down`}
      style={[styles.movable, paintedApart]}
    />
  );
}

const styles = StyleSheet.create({
  robot: {
    position: "absolute",
    left: 0,
    top: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  movable: { cursor: "pointer" },
});
