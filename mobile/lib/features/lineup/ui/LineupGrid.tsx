import type { Contents } from "@toolbox/rules/competition";
import { coverageOf, matchRefOf } from "@toolbox/rules/lineup";
import { matchLabel } from "@toolbox/rules/records";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Empty, Row } from "../../../components/Card";
import { ListPane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { useWorkspace } from "../../../workspace/hooks";
import { ViewingNotice } from "../../competition";
import { MatchRow } from "./MatchRow";

type Props = { contents: Contents; onType(): void; onPaste(): void };

export function LineupGrid({ contents, onType, onPaste }: Props): ReactNode {
  const { workspace } = useWorkspace();
  const { competition, matches, entries, sheets } = contents;
  const grid = useMemo(
    () =>
      coverageOf(
        matches,
        entries,
        sheets.flatMap(({ mode, level, matchNumber, play }) =>
          mode === "match" && matchNumber ? { level, matchNumber, play } : [],
        ),
      ),
    [matches, entries, sheets],
  );
  const robots = grid
    .flatMap(({ played, robots }) => (played ? robots : []))
    .filter(({ teamNumber }) => teamNumber);
  const scouted = robots.filter(({ entries }) => entries > 0).length;

  return (
    <ListPane
      footer={
        <Row>
          <Button
            label="Type"
            icon="edit"
            style={styles.half}
            onPress={onType}
          />
          <Button
            variant="accent"
            label="Paste"
            icon="content_copy"
            style={styles.half}
            onPress={onPaste}
          />
        </Row>
      }
      list={{
        data: grid,
        keyExtractor: ({ match }) => matchLabel(matchRefOf(match)),
        renderItem: ({ item }) => (
          <MatchRow {...item} ownTeam={workspace.teamNumber} />
        ),
        ListHeaderComponent: (
          <View style={styles.head}>
            <ViewingNotice />
            <Txt kind="control" role="heading" numberOfLines={2}>
              {competition?.name}
            </Txt>
            {grid.length > 0 && (
              <Txt>
                {robots.length > 0
                  ? `${scouted} of ${robots.length} robots scouted so far.`
                  : "Gaps in scouting show here once matches are played."}
              </Txt>
            )}
          </View>
        ),
        ListEmptyComponent: (
          <Empty
            icon="table"
            title="No line-up yet"
            hint="Add the event’s list of matches once, and every scout’s team fills in by itself."
          />
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  head: { gap: space.label, paddingBottom: space.label },
});
