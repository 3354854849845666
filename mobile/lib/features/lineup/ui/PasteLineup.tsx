import { coverageOf, findLineupMatch, matchRefOf } from "@toolbox/rules/lineup";
import { lineupTextLimit, parseLineup } from "@toolbox/rules/lineupText";
import { byteLength, limits, matchLabel } from "@toolbox/rules/records";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { counted } from "../../../components/counted";
import { Field } from "../../../components/Field";
import { goBack, ListScreen } from "../../../components/Screen";
import { Txt } from "../../../components/Txt";
import { pickText } from "../../../device/pickText";
import { useWorkspace } from "../../../workspace/hooks";
import { addMatches, draftNotKept, useDraftStore } from "../draft";
import { MatchRow } from "./MatchRow";
import type { CompetitionProps } from "./WithCompetition";

const problemsShown = 20;

export function PasteLineup({ competition }: CompetitionProps): ReactNode {
  const { engine } = useWorkspace();
  const store = useDraftStore();
  const { pasted: kept, loaded, writeFailed } = useStore(store);
  const [oversized, setOversized] = useState<string>();
  const pasted = oversized ?? kept;
  const { matches, problems } = useMemo(() => parseLineup(pasted), [pasted]);
  const replaced = matches.filter((match) =>
    findLineupMatch(competition.lineup, matchRefOf(match)),
  ).length;
  const skipped = problems.length > 0 ? `, skip ${problems.length}` : "";

  /** A draft too large for Android to read back would lock this screen and the number pad for good. */
  function show(text: string): void {
    const fits = byteLength(JSON.stringify(text)) <= limits.recordBytes;
    setOversized(fits ? undefined : text);
    if (fits) void store.keep({ pasted: text });
  }

  async function openFile(): Promise<void> {
    const text = await pickText(lineupTextLimit);
    if (text?.trim() === "") throw new Error("That file is empty.");
    if (text) show(text);
  }

  async function save(): Promise<void> {
    await addMatches(engine, competition.id, matches);
    // Text with lines that weren't understood stays, to be mended.
    if (problems.length === 0) show("");
    goBack();
  }

  return (
    <ListScreen
      title="Paste a line-up"
      footer={
        matches.length > 0 && (
          <Button
            variant="accent"
            label={`Save ${counted(matches.length, "match", "matches")}${skipped}`}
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
              error={writeFailed ? draftNotKept : undefined}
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
          </View>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ head: { gap: space.groups } });
