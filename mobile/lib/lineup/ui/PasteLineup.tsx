import { coverageOf, findLineupMatch, matchRefOf } from "@toolbox/rules/lineup";
import { lineupTextLimit, parseLineup } from "@toolbox/rules/lineupText";
import { matchLabel } from "@toolbox/rules/records";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../colors";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Field } from "../../components/Field";
import { goBack, ListScreen } from "../../components/Screen";
import { Txt } from "../../components/Txt";
import { pickText } from "../../device/pickText";
import { useLineup, useLineupDraft } from "../useLineup";
import { MatchRow } from "./MatchRow";
import { NoCompetition } from "./NoCompetition";

const problemsShown = 20;

export function PasteLineup(): ReactNode {
  const { competition, lineup, add } = useLineup();
  const { pasted, loaded, keep } = useLineupDraft();
  const { matches, problems } = useMemo(() => parseLineup(pasted), [pasted]);
  if (!competition) return <NoCompetition />;
  const replaced = matches.filter((match) =>
    findLineupMatch(lineup, matchRefOf(match)),
  ).length;

  async function openFile(): Promise<void> {
    const text = await pickText(lineupTextLimit);
    if (text?.trim() === "") throw new Error("That file is empty.");
    if (text) keep({ pasted: text });
  }

  async function save(): Promise<void> {
    await add(matches);
    // Text with lines that weren't understood stays, to be mended.
    if (problems.length === 0) keep({ pasted: "" });
    goBack();
  }

  return (
    <ListScreen
      title="Paste a line-up"
      footer={
        matches.length > 0 && (
          <Button
            variant="accent"
            label={`Save ${matches.length} ${matches.length === 1 ? "match" : "matches"}`}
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
              onChangeText={(text) => keep({ pasted: text })}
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
