import { coverageOf, matchRefOf } from "@toolbox/rules/lineup";
import { matchLabel } from "@toolbox/rules/records";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../colors";
import { Button, IconButton } from "../../../components/Button";
import { Empty, Row } from "../../../components/Card";
import { Confirm } from "../../../components/Dialog";
import { ListScreen } from "../../../components/Screen";
import { Txt } from "../../../components/Txt";
import { useRecords, useWorkspace } from "../../../workspace/hooks";
import { AddOwnMatches } from "./AddOwnMatches";
import { MatchRow } from "./MatchRow";
import type { CompetitionProps } from "./WithCompetition";

export function LineupGrid({ competition }: CompetitionProps): ReactNode {
  const { engine, workspace } = useWorkspace();
  const entries = useRecords("match-scouts");
  const sheets = useRecords("score-sheets");
  const [clearing, setClearing] = useState(false);

  const grid = coverageOf(
    competition.lineup,
    entries.filter(({ competitionId }) => competitionId === competition.id),
    sheets.flatMap(({ competitionId, mode, level, matchNumber }) =>
      competitionId === competition.id && mode === "match" && matchNumber
        ? { level, matchNumber }
        : [],
    ),
  );
  const robots = grid
    .flatMap(({ played, robots }) => (played ? robots : []))
    .filter(({ teamNumber }) => teamNumber);
  const scouted = robots.filter(({ entries }) => entries > 0).length;

  return (
    <>
      <ListScreen
        title="Line-up"
        right={
          grid.length > 0 && (
            <IconButton
              icon="delete"
              label="Clear the line-up"
              onPress={() => setClearing(true)}
            />
          )
        }
        footer={
          <Row>
            <Button
              label="Type"
              icon="edit"
              style={styles.half}
              onPress={() => router.push("/lineup/type")}
            />
            <Button
              variant="accent"
              label="Paste"
              icon="content_copy"
              style={styles.half}
              onPress={() => router.push("/lineup/paste")}
            />
          </Row>
        }
        list={{
          data: grid,
          keyExtractor: ({ match }) => matchLabel(matchRefOf(match)),
          renderItem: ({ item }) => (
            <MatchRow {...item} ownTeam={workspace.teamNumber} />
          ),
          ListHeaderComponent:
            grid.length > 0 ? (
              <View style={styles.head}>
                <Txt kind="control" role="heading" numberOfLines={2}>
                  {competition.name}
                </Txt>
                <Txt>
                  {robots.length > 0
                    ? `${scouted} of ${robots.length} robots scouted so far.`
                    : "Gaps in scouting show here once matches are played."}
                </Txt>
                <AddOwnMatches competition={competition} />
              </View>
            ) : null,
          ListEmptyComponent: (
            <Empty
              icon="table"
              title="No line-up yet"
              hint="Add the event’s list of matches once, and every scout’s team fills in by itself."
            />
          ),
        }}
      />
      {clearing && (
        <Confirm
          title="Clear the line-up?"
          message="It goes for the whole team. Entries and score sheets stay."
          action="Clear"
          onConfirm={() =>
            engine.patch("competitions", competition.id, { lineup: [] })
          }
          onClose={() => setClearing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  head: { gap: space.label, paddingBottom: space.label },
});
