import { alliances, type ScoreSheet } from "@toolbox/rules/records";
import {
  allianceNames,
  practiceTrend,
  scoreMatch,
  sheetTitle,
} from "@toolbox/rules/scoring";
import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { Badge, Empty, ListRow } from "../../../components/Card";
import { ListScreen } from "../../../components/Screen";
import { useNow } from "../../../components/useNow";
import { dayAndTime } from "../../../device/timeText";
import {
  useRecord,
  useRecords,
  useSeason,
  useSeasons,
  useSyncState,
  useWorkspace,
} from "../../../workspace/hooks";
import { TrendChart } from "./TrendChart";

function SheetRow({
  sheet,
  now,
}: {
  sheet: ScoreSheet;
  now: number;
}): ReactNode {
  const { workspace } = useWorkspace();
  const season = useSeasons().find(({ id }) => id === sheet.seasonId);
  const competition = useRecord("competitions", sheet.competitionId);
  const unsent = useSyncState((state) => state.unsent.has(sheet.id));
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
      unsent={unsent}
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
      onPress={() => router.push(`/sheets/${sheet.id}`)}
    />
  );
}

export function SheetList(): ReactNode {
  const season = useSeason();
  const now = useNow(60_000);
  const sheets = useRecords("score-sheets");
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
    <ListScreen
      title="Saved sheets"
      footer={
        <Button
          variant="accent"
          icon="calculate"
          label="Open the calculator"
          onPress={() => router.dismissTo("/calculator")}
        />
      }
      list={{
        data: newestFirst,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <SheetRow sheet={item} now={now} />,
        ListHeaderComponent: trend && <TrendChart trend={trend} />,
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
