import { pitQuestionsOf } from "@toolbox/rules/pits";
import { photoIdOf, type AnyRecord } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../colors";
import { Row } from "../components/Card";
import { Txt } from "../components/Txt";
import { dayAndTime } from "../device/timeText";
import { useRecords, useSeasons, useSyncState } from "../workspace/hooks";
import { RobotPhoto } from "../workspace/RobotPhoto";
import { unitText, type Wording } from "./unitWords";

const time = (at: number): string => dayAndTime(at, Date.now());

export function useWording({ seasonId }: AnyRecord): Wording {
  const seasons = useSeasons();
  const own = useSyncState(({ records }) => records["pit-questions"]);
  const competitions = useRecords("competitions");
  return {
    season: seasons.find(({ id }) => id === seasonId),
    seasons: seasons.map((season) => ({
      ...season,
      pitQuestions: pitQuestionsOf(season, own.values(), { withRemoved: true }),
    })),
    competitions,
    time,
  };
}

type Props = {
  unit: string;
  wording: Wording;
  versions: { heading: string; value: unknown }[];
};

/** Values of one unit side by side, each under a heading. */
export function Versions({ unit, wording, versions }: Props): ReactNode {
  return (
    <Row style={styles.row}>
      {versions.map(({ heading, value }, index) => {
        const photo = unit === "photoUrl" && photoIdOf(value);
        return (
          <View key={index} style={styles.version}>
            <Txt kind="badge" color={colors.text.body}>
              {heading}
            </Txt>
            {photo ? (
              <RobotPhoto key={photo} id={photo} />
            ) : (
              <Txt kind="label" selectable>
                {unitText(unit, value, wording)}
              </Txt>
            )}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  version: { flex: 1, gap: 2, maxWidth: 320 },
});
