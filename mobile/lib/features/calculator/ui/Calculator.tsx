import { useState, type ReactNode } from "react";
import { Pane } from "../../../components/Pane";
import { ClashNotice } from "../../../editing/ClashNotice";
import { DraftNotice } from "../../../editing/DraftNotice";
import { NEW } from "../../../editing/types";
import { useDraftState, useUnsavedIds } from "../../../editing/useDraft";
import { useSheetDraft } from "../useSheetDraft";
import { Breakdown } from "./Breakdown";
import { SaveDialog } from "./SaveDialog";
import { Scoreboard } from "./Scoreboard";
import { SheetFooter } from "./SheetFooter";
import { SheetGrid } from "./SheetGrid";

type Props = {
  /** A saved sheet. Without one it scores a new sheet, and another after each save. */
  id?: string;
  onSaved?(): void;
  onOpenSheet(id: string): void;
};

const inset = { marginTop: 4 };

export function Calculator({ id, onSaved, onOpenSheet }: Props): ReactNode {
  // Version 1 kept an unsaved sheet for each season. They come back one at a time.
  const [unsavedId] = useState(
    useUnsavedIds("score-sheets")
      .filter((slot) => slot.startsWith(NEW))
      .sort()[0],
  );
  const draft = useSheetDraft(id ?? unsavedId ?? NEW);
  const record = useDraftState(draft, (sheet) => sheet.record);
  const [dialog, setDialog] = useState<"breakdown" | "save">();
  const close = (): void => setDialog(undefined);
  return (
    <Pane
      width="list"
      scroll={false}
      top={<Scoreboard draft={draft} onOpen={() => setDialog("breakdown")} />}
      footer={<SheetFooter draft={draft} onSave={() => setDialog("save")} />}
    >
      <SheetGrid draft={draft}>
        <DraftNotice draft={draft} style={inset} />
        <ClashNotice name="score-sheets" record={record} style={inset} />
      </SheetGrid>
      {dialog === "breakdown" && <Breakdown draft={draft} onClose={close} />}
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
