import { scoutKey } from "@toolbox/rules/rating";
import { seasonDetails, type Season } from "@toolbox/rules/season";
import type { ScoutComparison } from "@toolbox/rules/watching";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import { useWorkspace } from "../../../workspace/hooks";
import { useMemberName } from "../../../workspace/useMemberName";
import type { Figures } from "../../figures";
import { useComparisons } from "../useChecks";

function adviceFor(
  season: Season,
  verdict: ScoutComparison["verdict"] = "too early",
): string {
  const { many } = seasonDetails(season).words.attempt;
  const allowedFor = "The ratings already allow for it.";
  return {
    low: `A few ${many} may be slipping by. Try staying with your robot when the action is elsewhere. ${allowedFor}`,
    high: `A few ${many} may be another robot’s, or tapped twice. ${allowedFor}`,
    close: "Carry on as you are.",
    "too early":
      "This takes about ten of your matches, with their posted results.",
  }[verdict];
}

function Teammate({ scout, name, text }: ScoutComparison): ReactNode {
  const account = useMemberName(name ? undefined : scout);
  return (
    <View>
      <Txt kind="label">{name || account}</Txt>
      <Txt>{text}</Txt>
    </View>
  );
}

/** How this scout's counts compare with the results. The others' are folded away, and come by name. */
export function Counts({ figures }: { figures: Figures }): ReactNode {
  const { id, displayName } = useWorkspace().user;
  const comparisons = useComparisons(figures);
  const [showsAll, setShowsAll] = useState(false);
  const me = scoutKey({ scoutName: displayName, createdBy: id });
  const mine = comparisons?.find(({ scout }) => scout === me);
  const others = comparisons?.filter((one) => one !== mine) ?? [];
  const text = mine?.text ?? (comparisons ? "none here yet" : "comparing…");
  return (
    <Card heading="Your counts">
      <Txt kind="control">{text.charAt(0).toUpperCase() + text.slice(1)}</Txt>
      {comparisons && <Txt>{adviceFor(figures.season, mine?.verdict)}</Txt>}
      {others.length > 0 && (
        <Button
          label={showsAll ? "Hide the other scouts" : "Show the other scouts"}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
      {showsAll && others.map((one) => <Teammate key={one.scout} {...one} />)}
    </Card>
  );
}
