import { pitQuestionsOf } from "@toolbox/rules/pits";
import type { TeamScout } from "@toolbox/rules/records";
import { answerText } from "@toolbox/rules/text";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../colors";
import { Txt } from "../../../components/Txt";
import { useSeason, useSeasons, useSyncState } from "../../../workspace/hooks";
import { fieldLabels } from "../pitForm";

const robotFields = ["drivetrain", "sizeInches", "autoNotes", "notes"] as const;

/** All that a pit record says of the robot, also in answer to other seasons' and removed questions. */
export function PitFacts({ pit }: { pit: TeamScout }): ReactNode {
  const current = useSeason();
  const others = useSeasons().filter(({ id }) => id !== current.id);
  const own = useSyncState(({ records }) => records["pit-questions"]);
  const facts = [
    ...robotFields.map((name) => [fieldLabels[name], pit[name]]),
    ...[current, ...others].flatMap((season) =>
      pitQuestionsOf(season, own.values(), { withRemoved: true }).map(
        ({ key, label }) => [
          season === current ? label : `${season.name}: ${label}`,
          answerText(pit.answers[season.id]?.[key]),
        ],
      ),
    ),
  ].filter(([, text]) => text);
  if (facts.length === 0) return <Txt>No answers yet.</Txt>;
  return facts.map(([label, text], index) => (
    <View key={index} style={styles.fact}>
      <Txt style={styles.words}>{label}</Txt>
      <Txt kind="label" style={styles.words}>
        {text}
      </Txt>
    </View>
  ));
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.groups,
  },
  words: { flexShrink: 1 },
});
