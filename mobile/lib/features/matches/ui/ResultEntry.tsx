import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { NumberPad } from "../../../components/NumberPad";
import { Pane } from "../../../components/Pane";
import { ErrorText, Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { DraftNotice } from "../../../editing/DraftNotice";
import type { OpenMatch } from "../useMatch";
import {
  totalsText,
  useResultPad,
  type Doubt,
  type ResultPad,
} from "../useResultPad";
import { Details, Totals } from "./ResultBoxes";

function Question({ pad, doubt }: { pad: ResultPad; doubt: Doubt }): ReactNode {
  const { result, reasons, swapped } = doubt;
  return (
    <Dialog
      title="Check this result"
      onClose={pad.dropDoubt}
      actions={
        <>
          <Button variant="accent" label="Change it" onPress={pad.dropDoubt} />
          {swapped && (
            <Button
              label="Swap and save"
              onPress={() =>
                pad.save({ ...result, red: result.blue, blue: result.red })
              }
            />
          )}
          <Button label="Save as typed" onPress={() => pad.save(result)} />
        </>
      }
    >
      <Txt kind="control">You typed {totalsText(result)}.</Txt>
      {reasons.map((reason) => (
        <Txt key={reason}>{reason}</Txt>
      ))}
    </Dialog>
  );
}

/** Two totals from the audience display, on a pad that needs no keyboard. The rest is optional. */
export function ResultEntry({
  open,
  onSaved,
}: {
  open: OpenMatch;
  onSaved(): void;
}): ReactNode {
  const { result, standIn } = open.match;
  const pad = useResultPad(open, onSaved);
  const [detailed, setDetailed] = useState(Boolean(result && !standIn));
  const { landscape, short } = useBreakpoint();
  const sideways = landscape && short;
  const keys = (
    <>
      <ErrorText>{pad.error}</ErrorText>
      <NumberPad action={pad.action} onKey={pad.press} />
    </>
  );
  return (
    <View style={styles.screen}>
      <Pane width="main" footer={!sideways && keys}>
        <DraftNotice draft={pad.draft} recordDeleted={open.stored.deleted} />
        {result && standIn && (
          <Txt color={colors.stale}>
            A calculator sheet stands in for now: {totalsText(result)}.
          </Txt>
        )}
        <View style={styles.boxes}>
          <Totals open={open} pad={pad} />
          {detailed ? (
            <Details open={open} pad={pad} />
          ) : (
            <Button
              variant="plain"
              icon="keyboard_arrow_down"
              label="Details (optional)"
              onPress={() => setDetailed(true)}
            />
          )}
        </View>
      </Pane>
      {sideways && <Pane width="main">{keys}</Pane>}
      {pad.doubt && <Question pad={pad} doubt={pad.doubt} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: "row" },
  boxes: { flexGrow: 1, justifyContent: "center", gap: space.label },
});
