import { shortened } from "@toolbox/rules/print";
import { alliances, type ScoreSheet } from "@toolbox/rules/records";
import { allianceNames, scoreMatch, sheetTitle } from "@toolbox/rules/scoring";
import { timerModeNames } from "@toolbox/rules/timer";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { Badge, Empty, ListRow } from "../../../components/Card";
import { ListPane } from "../../../components/Pane";
import { useNow } from "../../../components/useNow";
import { dayAndTime } from "../../../device/timeText";
import { useEditedList } from "../../../editing/useDraft";
import { useCompetitionOf } from "../../../workspace/competition";
import { useSeasons, useWorkspace } from "../../../workspace/hooks";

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
  // A timed run has one alliance on the field.
  const sides = sheet.timerMode
    ? alliances.filter((alliance) =>
        Object.values(sheet[alliance]).some(Boolean),
      )
    : alliances;
  const detail = [
    sheet.seasonId !== workspace.seasonId && season?.name,
    competition?.name,
    dayAndTime(Date.parse(sheet.startedAt ?? sheet.createdAt), now),
    [sheet.redTeams.join(" "), sheet.blueTeams.join(" ")]
      .filter(Boolean)
      .join(" v "),
    sheet.timerMode && timerModeNames[sheet.timerMode],
    sheet.drivers,
    sheet.robotVersion,
    shortened(sheet.note, 80),
  ];
  return (
    <ListRow
      title={sheetTitle(sheet)}
      detail={detail.filter(Boolean).join(" · ")}
      {...row}
      right={
        score && (
          <View style={styles.totals}>
            {sides.map((alliance) => (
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
  header,
  onOpen,
  onNew,
}: {
  header: ReactElement;
  onOpen(id: string): void;
  onNew(): void;
}): ReactNode {
  const now = useNow(60_000);
  const { records: sheets, marksOf } = useEditedList("score-sheets");
  const newestFirst = useMemo(
    () => [...sheets].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    [sheets],
  );
  return (
    <ListPane
      footer={
        <Button
          variant="accent"
          icon="calculate"
          label="Open the calculator"
          maxFontSizeMultiplier={1.5}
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
        ListHeaderComponent: header,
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
