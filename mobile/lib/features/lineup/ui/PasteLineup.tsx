import {
  lineupEdits,
  matchesLeftOut,
  matchRemovals,
} from "@toolbox/rules/competition";
import { coverageOf, findLineupMatch, matchRefOf } from "@toolbox/rules/lineup";
import { lineupTextLimit, parseLineup } from "@toolbox/rules/lineupText";
import {
  byteLength,
  limits,
  matchLabel,
  type Competition,
  type Match,
} from "@toolbox/rules/records";
import { counted } from "@toolbox/rules/text";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { CheckRow } from "../../../components/Choices";
import { Field } from "../../../components/Field";
import { ListPane } from "../../../components/Pane";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { pickText } from "../../../device/pickText";
import { useMatches } from "../../../workspace/competition";
import { useSeason, useWorkspace } from "../../../workspace/hooks";
import { phoneTimeZone } from "../../competition";
import { useDraftStore } from "../draft";
import { MatchRow } from "./MatchRow";

const problemsShown = 20;

const labelsShown = 8;

function labelsOf(matches: Match[]): string {
  const labels = matches.map((match) => matchLabel(matchRefOf(match)));
  return labels.length > labelsShown
    ? `${labels.slice(0, labelsShown - 1).join(", ")} … ${labels[labels.length - 1]}`
    : labels.join(", ");
}

type Props = { competition: Competition; onSaved(): void };

export function PasteLineup({ competition, onSaved }: Props): ReactNode {
  const { engine } = useWorkspace();
  const store = useDraftStore(competition.id);
  const lineup = useMatches(competition.id);
  const [removesRest, setRemovesRest] = useState(false);
  const { pasted: kept, loaded, writeError } = useStore(store);
  const [oversized, setOversized] = useState<string>();
  const pasted = oversized ?? kept;
  const season = useSeason(competition.seasonId);
  const { timeZone } = competition;
  const { matches, problems } = useMemo(
    () =>
      parseLineup(pasted, { season, timeZone: timeZone ?? phoneTimeZone() }),
    [pasted, season, timeZone],
  );
  const replaced = matches.filter((match) =>
    findLineupMatch(lineup, matchRefOf(match)),
  ).length;
  const rest = matchesLeftOut(lineup, matches);
  const removed = removesRest ? rest : [];
  const removing = removed.length > 0 ? `, remove ${removed.length}` : "";
  const skipped = problems.length > 0 ? `, skip ${problems.length}` : "";

  /** A draft too large for Android to read back would lock this screen and the number pad for good. */
  function show(text: string): void {
    const fits = byteLength(JSON.stringify(text)) <= limits.recordBytes;
    setOversized(fits ? undefined : text);
    if (fits) void store.update({ pasted: text });
  }

  async function openFile(): Promise<void> {
    const text = await pickText(lineupTextLimit);
    if (text?.trim() === "") throw new Error("That file is empty.");
    if (text) show(text);
  }

  async function save(): Promise<void> {
    const { records } = engine.store.getState();
    const undo = await engine.saveBatch([
      ...lineupEdits(records, competition.id, matches),
      ...matchRemovals(records, removed),
    ]);
    showToast("Line-up saved", undo);
    // Text with lines that weren't understood stays, to be mended.
    if (problems.length === 0) show("");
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
        matches.length > 0 && (
          <Button
            variant="accent"
            label={`Save ${counted(matches.length, "match", "matches")}${removing}${skipped}`}
            onPress={save}
          />
        )
      }
      list={{
        data: coverageOf(matches, []),
        keyExtractor: ({ match }) => matchLabel(matchRefOf(match)),
        renderItem: ({ item }) => <MatchRow {...item} />,
        ListHeaderComponent: (
          <View style={styles.head}>
            <Field
              label="Match schedule"
              hint="Copy the table from the event's page or a spreadsheet, and paste it here."
              placeholder="Q1 11:00 1111 2222 3333 4444"
              multiline
              numberOfLines={5}
              autoCorrect={false}
              editable={loaded}
              value={pasted}
              onChangeText={show}
              error={writeError}
            />
            <Button icon="upload" label="Open a CSV file" onPress={openFile} />
            {problems.length > 0 && (
              <Card heading="Not understood">
                {problems
                  .slice(0, problemsShown)
                  .map(({ line, reason }, index) => (
                    <Txt key={index} color={colors.text.error}>
                      Line {line}: {reason}
                    </Txt>
                  ))}
                {problems.length > problemsShown && (
                  <Txt>And {problems.length - problemsShown} more.</Txt>
                )}
              </Card>
            )}
            {matches.length > 0 && (
              <Txt kind="heading">Check before saving</Txt>
            )}
            {replaced > 0 && (
              <Txt>Saving replaces {replaced} already in the line-up.</Txt>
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

const styles = StyleSheet.create({ head: { gap: space.groups } });
