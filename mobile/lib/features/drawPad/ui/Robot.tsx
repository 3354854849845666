import { stationLabel } from "@toolbox/rules/lineup";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { colors } from "../../../colors";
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
const moves: { name: string; label: string; to: Point }[] = [
  { name: "ArrowLeft", label: "Move left", to: [-step, 0] },
  { name: "ArrowRight", label: "Move right", to: [step, 0] },
  { name: "ArrowUp", label: "Move up", to: [0, -step] },
  { name: "ArrowDown", label: "Move down", to: [0, step] },
];
const actions = moves.map(({ name, label }) => ({ name, label }));

/** A marker that the arrow keys and a screen reader's actions move. The pad does the dragging. */
export function MovableRobot({
  onMove,
  ...robot
}: Props & { onMove(at: Point): void }): ReactNode {
  const { station, team, at } = robot.marker;
  function move(name: string): boolean {
    const to = moves.find((one) => one.name === name)?.to;
    if (to) onMove(movedBy(at, { from: [0, 0], to }));
    return to !== undefined;
  }
  const web: object = {
    onKeyDown: (event: KeyboardEvent) =>
      move(event.key) && event.preventDefault(),
  };
  const [across, down] = at.map((share) => Math.round(100 * share));
  return (
    <Robot
      {...robot}
      {...web}
      accessible
      role="button"
      tabIndex={0}
      aria-label={`${stationLabel(station)} robot${team ? ` ${team}` : ""}, ${across}% across, ${down}% down`}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) => move(nativeEvent.actionName)}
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
