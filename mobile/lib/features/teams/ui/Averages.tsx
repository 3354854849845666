import type { Season } from "@toolbox/rules/season";
import {
  formatMeasure,
  mainMeasuresOf,
  measuresOf,
  placeText,
  teamFigure,
  type Measure,
  type PlayedMatch,
} from "@toolbox/rules/stats";
import { counted } from "@toolbox/rules/text";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { RowsCard } from "../../../components/RowsCard";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useLargeText } from "../../../components/useLargeText";
import { FigureDetail } from "./FigureDetail";

type Props = {
  season: Season;
  byTeam: Map<number, PlayedMatch[]>;
  team: number;
  onOpenEntry(id: string): void;
};

/** The team's main averages, or all of them, each with its place among the teams. */
export function Averages({
  season,
  byTeam,
  team,
  onOpenEntry,
}: Props): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const [opened, setOpened] = useState<Measure>();
  const large = useLargeText();
  const rows = useMemo(
    () =>
      (showsAll ? measuresOf : mainMeasuresOf)(season).map((measure) => ({
        measure,
        ...teamFigure(season, byTeam, team, measure),
      })),
    [season, byTeam, team, showsAll],
  );
  const matches = rows[0]?.summary?.matches;
  return (
    <RowsCard>
      <Txt style={styles.heading}>
        <Txt kind="control">Averages</Txt> ·{" "}
        {matches
          ? counted(matches, "scouted match", "scouted matches")
          : "No entry counts yet"}
      </Txt>
      {rows.map(({ measure, summary, place }) => {
        const figure = formatMeasure(measure.unit, summary?.mean);
        const among = place ? placeText(place) : "";
        return (
          <Touchable
            key={measure.key}
            aria-label={`Average ${measure.label.toLowerCase()} ${summary ? figure : "unknown"}${among && `, ${among}`}`}
            shades={colors.surface}
            onPress={() => setOpened(measure)}
            style={styles.row}
          >
            <Txt kind="label" style={large ? styles.ownLine : styles.label}>
              {measure.label}
            </Txt>
            <Txt style={large && styles.label}>{among}</Txt>
            <Txt kind="control" style={styles.figure}>
              {figure}
            </Txt>
          </Touchable>
        );
      })}
      <Button
        variant="plain"
        label={showsAll ? "Fewer figures" : "All figures"}
        onPress={() => setShowsAll(!showsAll)}
      />
      {opened && (
        <FigureDetail
          season={season}
          measure={opened}
          {...teamFigure(season, byTeam, team, opened)}
          played={byTeam.get(team) ?? []}
          onOpenEntry={onOpenEntry}
          onClose={() => setOpened(undefined)}
        />
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.groups, paddingTop: 6 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: space.label,
    paddingHorizontal: space.groups,
  },
  label: { flex: 1 },
  ownLine: { width: "100%" },
  figure: { minWidth: 46, textAlign: "right" },
});
