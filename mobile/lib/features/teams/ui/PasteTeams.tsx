import { parseTeamList } from "@toolbox/rules/lineupText";
import {
  rosterChanges,
  rosterEdit,
  type RosterChange,
} from "@toolbox/rules/pits";
import type { Competition } from "@toolbox/rules/records";
import { counted } from "@toolbox/rules/text";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Badge, Row } from "../../../components/Card";
import { ListPane } from "../../../components/Pane";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { PasteBox, usePastedText } from "../../../editing/PasteBox";
import { useContentsOf } from "../../../workspace/competition";
import { localStore, useWorkspace } from "../../../workspace/hooks";

const kindWords = { new: "New", back: "Back on", updated: "Updated" };

function ChangedTeam({ team, name, city, kind }: RosterChange): ReactNode {
  return (
    <Row style={styles.team}>
      <View style={styles.fill}>
        <Txt kind="control">{`${team} ${name}`.trim()}</Txt>
        {city ? <Txt>{city}</Txt> : null}
      </View>
      <Badge label={kindWords[kind]} />
    </Row>
  );
}

type Props = { competition: Competition; onSaved(): void };

/** Adds a pasted, typed or opened list of teams to a competition's roster. */
export function PasteTeams({ competition, onSaved }: Props): ReactNode {
  const session = useWorkspace();
  const here = useContentsOf(competition.id).teams;
  // A merge gives an open screen another competition, and must not take its text away.
  const [storeName] = useState(`team-list/${competition.id}` as const);
  const pasted = usePastedText(localStore(session, storeName, { pasted: "" }));
  const { teams, problems } = useMemo(
    () => parseTeamList(pasted.text),
    [pasted.text],
  );
  const changes = rosterChanges(competition, here, teams);
  const same = teams.length - changes.length;

  async function save(): Promise<void> {
    const edit = rosterEdit(competition, changes);
    showToast("Team list saved", await session.engine.saveBatch([edit]));
    pasted.finish(problems);
    onSaved();
  }

  return (
    <ListPane
      footer={
        changes.length > 0 && (
          <Button
            variant="accent"
            label={`Save ${counted(changes.length, "team")}`}
            onPress={save}
          />
        )
      }
      list={{
        data: changes,
        keyExtractor: ({ team }) => String(team),
        renderItem: ({ item }) => <ChangedTeam {...item} />,
        ListHeaderComponent: (
          <View style={styles.head}>
            <PasteBox
              pasted={pasted}
              label={`Teams at ${competition.name}`}
              hint="Paste the event’s list, or type one team a line. A number is enough."
              placeholder="1234 Tin Otters"
              summary={`${counted(teams.length, "team")} read`}
              problems={problems}
            />
            {teams.length > 0 && (
              <Txt kind="heading" role="heading">
                {changes.length > 0 ? "What changes" : "Nothing new"}
              </Txt>
            )}
            {same > 0 && (
              <Txt>
                {counted(same, "team is", "teams are")} already on the roster.
              </Txt>
            )}
          </View>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  head: { gap: space.groups },
  fill: { flex: 1 },
  team: {
    backgroundColor: colors.surface.rest,
    borderRadius: radius.control,
    paddingHorizontal: space.groups,
    paddingVertical: space.label,
  },
});
