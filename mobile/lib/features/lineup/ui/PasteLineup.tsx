import {
  lineupEdits,
  matchesLeftOut,
  matchRemovals,
} from "@toolbox/rules/competition";
import { parseLineup } from "@toolbox/rules/lineupText";
import {
  lineupChanges,
  openEnd,
  type MatchChange,
} from "@toolbox/rules/matches";
import { labelOf, type Competition } from "@toolbox/rules/records";
import { counted } from "@toolbox/rules/text";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { CheckRow } from "../../../components/Choices";
import { ListPane } from "../../../components/Pane";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { PasteBox, usePastedText } from "../../../editing/PasteBox";
import { useMatches } from "../../../workspace/competition";
import { useSeason, useWorkspace } from "../../../workspace/hooks";
import { phoneTimeZone } from "../../competition";
import { planEdits } from "../../drawPad";
import { MatchCard } from "../../matches";
import { changeSummary, labelsOf, replacedText } from "../changeWords";
import { useDraftStore } from "../draft";

function ChangedMatch({ change }: { change: MatchChange }): ReactNode {
  const replaced = replacedText(change);
  return (
    <View>
      <MatchCard match={{ ...change.before, ...change.match }} />
      {replaced ? <Txt color={colors.stale}>{replaced}</Txt> : null}
    </View>
  );
}

type Props = { competition: Competition; onSaved(): void };

export function PasteLineup({ competition, onSaved }: Props): ReactNode {
  const { engine, workspace } = useWorkspace();
  const lineup = useMatches(competition.id);
  const [removesRest, setRemovesRest] = useState(false);
  const [goesOn, setGoesOn] = useState(false);
  const pasted = usePastedText(useDraftStore(competition.id));
  const { text } = pasted;
  const season = useSeason(competition.seasonId);
  const { timeZone } = competition;
  const { matches, problems } = useMemo(
    () => parseLineup(text, { season, timeZone: timeZone ?? phoneTimeZone() }),
    [text, season, timeZone],
  );
  const changes = useMemo(
    () => lineupChanges(lineup, matches),
    [lineup, matches],
  );
  const changed = changes.map(({ match }) => match);
  const end = openEnd(lineup, changed);
  // A list of results leaves out every match that is still to be played, which is no reason to remove them.
  const rest = matches.every(({ result }) => result)
    ? []
    : matchesLeftOut(lineup, matches);
  const removed = removesRest ? rest : [];
  const removing = removed.length > 0 ? `, remove ${removed.length}` : "";

  async function save(): Promise<void> {
    const { records } = engine.store.getState();
    const saved = end && goesOn ? [...changed, end.next] : changed;
    const edits = lineupEdits(records, competition.id, saved);
    const undo = await engine.saveBatch([
      ...edits,
      ...planEdits(records, edits, workspace.teamNumber),
      ...matchRemovals(records, removed),
    ]);
    showToast(`Saved in ${competition.name}`, undo);
    pasted.finish(problems);
    onSaved();
  }

  return (
    <ListPane
      top={
        <Txt center numberOfLines={1}>
          {competition.name}
        </Txt>
      }
      footer={
        changes.length + removed.length > 0 && (
          <Button
            variant="accent"
            label={`Save ${counted(changes.length, "match", "matches")}${removing}`}
            onPress={save}
          />
        )
      }
      list={{
        data: changes,
        initialNumToRender: 5,
        windowSize: 3,
        keyExtractor: ({ match }) => labelOf(match),
        renderItem: ({ item }) => <ChangedMatch change={item} />,
        ListHeaderComponent: (
          <View style={styles.head}>
            <PasteBox
              pasted={pasted}
              label="Matches or results"
              hint="Paste the table from the event’s page or a spreadsheet. A file can be CSV, or JSON saved from FTC Events or FTCScout."
              placeholder="Q1 11:00 1111 2222 3333 4444"
              summary={`${counted(matches.length, "match", "matches")} read`}
              problems={problems}
            />
            {matches.length > 0 && (
              <View>
                <Txt kind="heading" role="heading">
                  {changes.length > 0 ? "What changes" : "Nothing new"}
                </Txt>
                {changeSummary(changes).map((line) => (
                  <Txt key={line} color={colors.text.strong}>
                    {line}
                  </Txt>
                ))}
                {matches.length > changes.length && (
                  <Txt>
                    {counted(
                      matches.length - changes.length,
                      "match is",
                      "matches are",
                    )}{" "}
                    already up to date.
                  </Txt>
                )}
              </View>
            )}
            {end && (
              <CheckRow
                label={`The line-up goes on with ${labelOf(end.next)}`}
                detail={`If it ends here, the third match of ${end.teams.join(" and ")} is a surrogate one, which doesn’t count for rank.`}
                checked={goesOn}
                onChange={setGoesOn}
              />
            )}
            {rest.length > 0 && (
              <CheckRow
                label={`Remove the ${counted(rest.length, "match", "matches")} that this leaves out`}
                detail={labelsOf(rest)}
                checked={removesRest}
                onChange={setRemovesRest}
              />
            )}
          </View>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  head: { gap: space.groups },
});
