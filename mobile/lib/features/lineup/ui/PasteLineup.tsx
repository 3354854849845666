import {
  lineupEdits,
  matchesLeftOut,
  matchRemovals,
} from "@toolbox/rules/competition";
import {
  isJsonText,
  lineupTextLimit,
  parseLineup,
} from "@toolbox/rules/lineupText";
import { lineupChanges, type MatchChange } from "@toolbox/rules/matches";
import type { Competition } from "@toolbox/rules/records";
import { counted } from "@toolbox/rules/text";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors, radius, space } from "../../../colors";
import { Button, IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { CheckRow } from "../../../components/Choices";
import { Field } from "../../../components/Field";
import { Icon } from "../../../components/Icon";
import { ListPane } from "../../../components/Pane";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { pickText } from "../../../device/pickText";
import { useMatches } from "../../../workspace/competition";
import { useSeason, useWorkspace } from "../../../workspace/hooks";
import { phoneTimeZone } from "../../competition";
import { labelOf, MatchCard } from "../../matches";
import { changeSummary, labelsOf, replacedText } from "../changeWords";
import { useDraftStore } from "../draft";
import { PasteProblems } from "./PasteProblems";

/** Nobody mends a longer text by hand, and a phone's text box would stall on it. */
const longestEditable = 30_000;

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
  const { engine } = useWorkspace();
  const store = useDraftStore(competition.id);
  const lineup = useMatches(competition.id);
  const [removesRest, setRemovesRest] = useState(false);
  const { pasted, loaded, writeError } = useStore(store);
  const [longText, setLongText] = useState<string>();
  const text = longText ?? pasted;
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
  // A list of results leaves out every match that is still to be played, which is no reason to remove them.
  const rest = matches.every(({ result }) => result)
    ? []
    : matchesLeftOut(lineup, matches);
  const removed = removesRest ? rest : [];
  const removing = removed.length > 0 ? `, remove ${removed.length}` : "";

  function show(next: string): void {
    const isLong = next.length > longestEditable;
    setLongText(isLong ? next : undefined);
    void store.update({ pasted: isLong ? "" : next });
  }

  async function openFile(): Promise<void> {
    const opened = await pickText(lineupTextLimit);
    if (opened?.trim() === "") throw new Error("That file is empty.");
    if (opened) show(opened);
  }

  async function save(): Promise<void> {
    const { records } = engine.store.getState();
    const changed = changes.map(({ match }) => match);
    const undo = await engine.saveBatch([
      ...lineupEdits(records, competition.id, changed),
      ...matchRemovals(records, removed),
    ]);
    showToast(`Saved in ${competition.name}`, undo);
    // Text with lines that weren't understood stays, to be mended.
    if (problems.length === 0 || isJsonText(text)) show("");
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
        keyExtractor: ({ match }) => labelOf(match),
        renderItem: ({ item }) => <ChangedMatch change={item} />,
        ListHeaderComponent: (
          <View style={styles.head}>
            {longText ? (
              <Row style={styles.file}>
                <Icon name="description" />
                <Txt kind="label" style={styles.fill}>
                  {counted(matches.length, "match", "matches")} read
                </Txt>
                <IconButton
                  icon="close"
                  label="Start again"
                  onPress={() => show("")}
                />
              </Row>
            ) : (
              <Field
                label="Matches or results"
                hint="Paste the table from the event’s page or a spreadsheet. A file can be CSV, or JSON saved from FTC Events or FTCScout."
                placeholder="Q1 11:00 1111 2222 3333 4444"
                multiline
                numberOfLines={5}
                autoCorrect={false}
                editable={loaded}
                value={pasted}
                onChangeText={show}
                error={writeError}
              />
            )}
            <Button icon="upload" label="Open a file" onPress={openFile} />
            <PasteProblems problems={problems} isJson={isJsonText(text)} />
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
  fill: { flex: 1 },
  file: {
    backgroundColor: colors.surface.rest,
    borderRadius: radius.control,
    paddingLeft: space.groups,
  },
});
