import { useState, type ReactNode } from "react";
import { Pane } from "../../../components/Pane";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { ClashNotice } from "../../../editing/ClashNotice";
import { DraftNotice } from "../../../editing/DraftNotice";
import { useDraftState } from "../../../editing/useDraft";
import type { SheetDraft } from "../sheetDraft";
import { BreakdownDialog } from "./Breakdown";
import { SaveDialog } from "./SaveDialog";
import { Scoreboard } from "./Scoreboard";
import { SheetFacts } from "./SheetFacts";
import { SheetFooter } from "./SheetFooter";
import { SheetGrid } from "./SheetGrid";

type Props = {
  draft: SheetDraft;
  onSaved?(): void;
  onOpenSheet(id: string): void;
};

const inset = { marginTop: 4 };

/** On a wide screen its route puts the `BreakdownPane` beside it. Elsewhere the totals open the breakdown. */
export function Calculator({ draft, onSaved, onOpenSheet }: Props): ReactNode {
  const { wide } = useBreakpoint();
  const record = useDraftState(draft, (sheet) => sheet.record);
  const [dialog, setDialog] = useState<"breakdown" | "save">();
  const close = (): void => setDialog(undefined);
  return (
    <Pane
      width="list"
      scroll={false}
      top={
        <Scoreboard
          draft={draft}
          onOpen={wide ? undefined : () => setDialog("breakdown")}
        />
      }
      footer={<SheetFooter draft={draft} onSave={() => setDialog("save")} />}
    >
      <SheetGrid draft={draft}>
        <DraftNotice draft={draft} style={inset} />
        <ClashNotice name="score-sheets" record={record} style={inset} />
        {record && <SheetFacts draft={draft} record={record} style={inset} />}
      </SheetGrid>
      {dialog === "breakdown" && (
        <BreakdownDialog draft={draft} onClose={close} />
      )}
      {dialog === "save" && (
        <SaveDialog
          draft={draft}
          onSaved={onSaved}
          onOpenSheet={onOpenSheet}
          onClose={close}
        />
      )}
    </Pane>
  );
}
