import { isEmptySheet, sheetNotes } from "@toolbox/rules/scoring";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { ErrorText, Txt } from "../../../components/Txt";
import type { SheetDraft } from "../sheetDraft";
import { useSheet } from "../useSheetDraft";

type Props = { draft: SheetDraft; notice: ReactNode; onSave(): void };

export function SheetFooter({ draft, notice, onSave }: Props): ReactNode {
  const writeFailed = useSheet(draft, (sheet) => sheet.writeFailed);
  const canUndo = useSheet(draft, (sheet) => sheet.canUndo);
  const empty = useSheet(draft, ({ columns }) => isEmptySheet(columns));
  const note = useSheet(draft, ({ columns }) => {
    const [first, ...more] = sheetNotes(draft.season, columns);
    return more.length > 0 ? `${first} (+${more.length} more)` : first;
  });
  return (
    <>
      <ErrorText>
        {writeFailed
          ? "This phone's storage refused the last change. Keep the app open and free some space."
          : undefined}
      </ErrorText>
      {note ? <Txt maxFontSizeMultiplier={1.4}>{note}</Txt> : null}
      {notice}
      <Row>
        <IconButton
          icon="undo"
          label="Undo"
          disabled={!canUndo}
          onPress={draft.undo}
        />
        <Button label="Reset" disabled={empty} onPress={draft.reset} />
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
