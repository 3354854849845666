import { sheetText } from "@toolbox/rules/scoring";
import { useState, type ReactNode } from "react";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { sendText } from "../../../device/sendText";
import { useDraftState } from "../../../editing/useDraft";
import type { SheetDraft } from "../sheetDraft";
import { sheetFormSchema } from "../sheetForm";
import { BreakdownCards } from "./BreakdownCards";

type Props = { draft: SheetDraft };

function textOf(draft: SheetDraft): string {
  const { record, values, columns } = draft.read();
  const unnamed = {
    ...values,
    matchNumber: undefined,
    redTeams: [],
    blueTeams: [],
  };
  return sheetText(draft.season, {
    ...((record && sheetFormSchema([]).safeParse(values).data) ?? unnamed),
    ...columns,
  });
}

function ShareButton({ draft }: Props): ReactNode {
  const [sent, setSent] = useState<{ message?: string; values: object }>();
  // What was copied is out of date after the next tap.
  const message = useDraftState(draft, ({ values }) =>
    values === sent?.values ? sent.message : undefined,
  );
  async function share(): Promise<void> {
    const { values } = draft.read();
    setSent({ values, message: await sendText(textOf(draft)) });
  }
  return (
    <>
      {message ? (
        <Txt role="alert" color={colors.good}>
          {message}
        </Txt>
      ) : null}
      <Button icon="share" label="Share as text" onPress={share} />
    </>
  );
}

export function BreakdownDialog({
  draft,
  onClose,
}: Props & { onClose(): void }): ReactNode {
  return (
    <Dialog
      title={useDraftState(draft, (sheet) => sheet.result)}
      onClose={onClose}
      dismiss="Close"
      actions={<ShareButton draft={draft} />}
    >
      <BreakdownCards draft={draft} />
    </Dialog>
  );
}

export function BreakdownPane({ draft }: Props): ReactNode {
  return (
    <Pane footer={<ShareButton draft={draft} />}>
      <Txt kind="heading" role="heading">
        Breakdown
      </Txt>
      <BreakdownCards draft={draft} />
    </Pane>
  );
}
