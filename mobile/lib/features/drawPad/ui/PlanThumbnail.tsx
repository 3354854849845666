import type { StrategyPlan, Stroke } from "@toolbox/rules/records";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { useSeasons } from "../../../workspace/hooks";
import { markersOf, ROBOT_SHARE } from "../markers";
import { PAD_UNITS } from "../paths";
import { FieldLayer, InkLayer } from "./layers";
import { Robot } from "./Robot";

type Props = {
  plan: Pick<StrategyPlan, "seasonId" | "strokes" | "robots">;
  /** In points. */
  size: number;
};

const byPen = (a: Stroke, b: Stroke): number =>
  b.width - a.width || Number(a.color > b.color) - Number(a.color < b.color);

/** A small picture of a plan. Whatever holds it gives it a spoken name. */
export const PlanThumbnail = memo(function PlanThumbnail({
  plan,
  size,
}: Props): ReactNode {
  const season = useSeasons().find(({ id }) => id === plan.seasonId);
  const thinnest = PAD_UNITS / size;
  // At this size their order doesn't show, and sorted they make only a few paths.
  const strokes = plan.strokes
    .map((stroke) => ({ ...stroke, width: Math.max(stroke.width, thinnest) }))
    .sort(byPen);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {season && <FieldLayer field={season.fieldImage} side={size} />}
      <InkLayer strokes={strokes} />
      {markersOf(plan.robots).map((marker) => (
        <Robot
          key={marker.key}
          marker={marker}
          side={size}
          size={ROBOT_SHARE * size}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.badge,
    overflow: "hidden",
    backgroundColor: colors.page,
  },
});
