import { sheetNotes } from "@toolbox/rules/scoring";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import { canReset, type SheetDraft } from "../sheetDraft";
import { useDraftState } from "../../../editing/useDraft";

type Props = { draft: SheetDraft; onSave(): void };

export function SheetFooter({ draft, onSave }: Props): ReactNode {
  const canUndo = useDraftState(draft, (sheet) => sheet.canUndo);
  const resettable = useDraftState(draft, canReset);
  const note = useDraftState(draft, ({ columns }) => {
    const [first, ...more] = sheetNotes(draft.season, columns);
    return more.length > 0 ? `${first} (+${more.length} more)` : first;
  });
  return (
    <>
      {note ? <Txt maxFontSizeMultiplier={1.4}>{note}</Txt> : null}
      <Row>
        <IconButton
          icon="undo"
          label="Undo"
          disabled={!canUndo}
          onPress={draft.undo}
        />
        <Button label="Reset" disabled={!resettable} onPress={draft.reset} />
        <Button
          variant="accent"
          label="Save"
          onPress={onSave}
          style={styles.grow}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
