import {
  isJsonText,
  lineupTextLimit,
  type LineupProblem,
} from "@toolbox/rules/lineupText";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { colors, radius, space } from "../colors";
import { Button, IconButton } from "../components/Button";
import { Row } from "../components/Card";
import { Field } from "../components/Field";
import { Icon } from "../components/Icon";
import { Txt } from "../components/Txt";
import { pickText } from "../device/pickText";
import type { PersistedStore } from "../storage/persistedStore";
import { PasteProblems } from "./PasteProblems";

/** Nobody mends a longer text by hand, and a phone's text box would stall on it. */
const longestEditable = 30_000;

type PastedText = {
  text: string;
  loaded: boolean;
  writeError: string | undefined;
  show(text: string): void;
  /** Call it after saving. Text with lines that weren't understood stays, to be mended. */
  finish(problems: LineupProblem[]): void;
};

/** Text that was pasted, typed or opened. It outlasts a restart, unless it is too long to edit. */
export function usePastedText<Stored extends { pasted: string }>(
  store: PersistedStore<Stored>,
): PastedText {
  const { pasted, loaded, writeError } = useStore(store);
  const [longText, setLongText] = useState<string>();
  const text = longText ?? pasted;
  function show(next: string): void {
    const isLong = next.length > longestEditable;
    setLongText(isLong ? next : undefined);
    void store.update({ pasted: isLong ? "" : next } as Partial<Stored>);
  }
  function finish(problems: LineupProblem[]): void {
    if (problems.length === 0 || isJsonText(text)) show("");
  }
  return { text, loaded, writeError, show, finish };
}

type Props = {
  pasted: PastedText;
  label: string;
  hint: string;
  placeholder: string;
  /** Stands for a text that is too long to show: "34 matches read". */
  summary: string;
  problems: LineupProblem[];
};

/** A box to paste into, a button that opens a file instead, and the lines that weren't understood. */
export function PasteBox({
  pasted: { text, loaded, writeError, show },
  summary,
  problems,
  hint,
  ...words
}: Props): ReactNode {
  async function openFile(): Promise<void> {
    const opened = await pickText(lineupTextLimit);
    if (opened?.trim() === "") throw new Error("That file is empty.");
    if (opened) show(opened);
  }

  return (
    <>
      {text.length > longestEditable ? (
        <Row style={styles.file}>
          <Icon name="description" />
          <Txt kind="label" style={styles.fill}>
            {summary}
          </Txt>
          <IconButton
            icon="close"
            label="Start again"
            onPress={() => show("")}
          />
        </Row>
      ) : (
        <Field
          {...words}
          hint={text === "" || problems.length > 0 ? hint : undefined}
          multiline
          numberOfLines={5}
          autoCorrect={false}
          editable={loaded}
          value={text}
          onChangeText={show}
          error={writeError}
        />
      )}
      <Button icon="upload" label="Open a file" onPress={openFile} />
      <PasteProblems problems={problems} isJson={isJsonText(text)} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  file: {
    backgroundColor: colors.surface.rest,
    borderRadius: radius.control,
    paddingLeft: space.groups,
  },
});
