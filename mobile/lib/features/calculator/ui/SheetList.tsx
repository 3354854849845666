import { alliances, type ScoreSheet } from "@toolbox/rules/records";
import {
  allianceNames,
  practiceTrend,
  scoreMatch,
  sheetTitle,
  type PracticeTrend,
} from "@toolbox/rules/scoring";
import { counted } from "@toolbox/rules/text";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { Badge, Card, Empty, ListRow } from "../../../components/Card";
import { Chart } from "../../../components/Chart";
import { ListPane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { useNow } from "../../../components/useNow";
import { dayAndTime } from "../../../device/timeText";
import { useEditedList } from "../../../editing/useDraft";
import { useCompetitionOf } from "../../../workspace/competition";
import { useSeason, useSeasons, useWorkspace } from "../../../workspace/hooks";

const shownRuns = 30;

function PracticeCard({
  trend: { scores, times, best, average },
}: {
  trend: PracticeTrend;
}): ReactNode {
  const day = new Intl.DateTimeFormat(undefined, {
    month: "short",
    day: "numeric",
  });
  return (
    <Card>
      <Txt kind="control">
        Practice: best {best} · average {Math.round(average * 10) / 10}
      </Txt>
      <Chart
        labels={times
          .slice(-shownRuns)
          .map((time) => day.format(Date.parse(time)))}
        series={[
          {
            name: "Practice scores",
            values: scores.slice(-shownRuns),
            mean: average,
          },
        ]}
      />
      <Txt>
        {scores.length > shownRuns ? `Latest ${shownRuns} of ` : ""}
        {counted(scores.length, "run")}, without foul points. The line is the
        average.
      </Txt>
    </Card>
  );
}

function SheetRow({
  sheet,
  now,
  ...row
}: {
  sheet: ScoreSheet;
  now: number;
  unsent: boolean;
  warning?: string;
  onPress(): void;
}): ReactNode {
  const { workspace } = useWorkspace();
  const season = useSeasons().find(({ id }) => id === sheet.seasonId);
  const competition = useCompetitionOf(sheet.competitionId);
  const score = season && scoreMatch(season, sheet);
  const detail = [
    sheet.seasonId !== workspace.seasonId && season?.name,
    competition?.name,
    dayAndTime(Date.parse(sheet.createdAt), now),
    [sheet.redTeams.join(" "), sheet.blueTeams.join(" ")]
      .filter(Boolean)
      .join(" v "),
    sheet.note.slice(0, 80),
  ];
  return (
    <ListRow
      title={sheetTitle(sheet)}
      detail={detail.filter(Boolean).join(" · ")}
      {...row}
      right={
        score && (
          <View style={styles.totals}>
            {alliances.map((alliance) => (
              <Badge
                key={alliance}
                alliance={alliance}
                label={`${allianceNames[alliance]} ${score[alliance].total}`}
              />
            ))}
          </View>
        )
      }
    />
  );
}

export function SheetList({
  onOpen,
  onNew,
}: {
  onOpen(id: string): void;
  onNew(): void;
}): ReactNode {
  const season = useSeason();
  const now = useNow(60_000);
  const { records: sheets, marksOf } = useEditedList("score-sheets");
  const newestFirst = useMemo(
    () =>
      [...sheets].sort(
        (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
      ),
    [sheets],
  );
  const trend = useMemo(
    () =>
      practiceTrend(
        season,
        sheets.filter(
          ({ mode, seasonId }) => mode === "practice" && seasonId === season.id,
        ),
      ),
    [season, sheets],
  );
  return (
    <ListPane
      footer={
        <Button
          variant="accent"
          icon="calculate"
          label="Open the calculator"
          onPress={onNew}
        />
      }
      list={{
        data: newestFirst,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => (
          <SheetRow
            sheet={item}
            now={now}
            {...marksOf(item.id)}
            onPress={() => onOpen(item.id)}
          />
        ),
        ListHeaderComponent: trend && <PracticeCard trend={trend} />,
        ListEmptyComponent: (
          <Empty
            icon="calculate"
            title="No saved sheets yet"
            hint="Score a practice run or a match, then tap Save."
          />
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ totals: { gap: 2 } });
