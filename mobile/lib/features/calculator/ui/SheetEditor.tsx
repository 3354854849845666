import { useState, type ReactNode } from "react";
import { Loading } from "../../../components/Loading";
import { Screen } from "../../../components/Screen";
import type { SheetDraft } from "../sheetDraft";
import { useSheet } from "../useSheetDraft";
import { Breakdown } from "./Breakdown";
import { SaveDialog } from "./SaveDialog";
import { Scoreboard } from "./Scoreboard";
import { SheetFooter } from "./SheetFooter";
import { SheetGrid } from "./SheetGrid";

type Props = {
  title: string;
  draft: SheetDraft;
  right: ReactNode;
  /** Above the buttons. */
  notice?: ReactNode;
  onSaved(id: string): void;
};

export function SheetEditor({
  title,
  draft,
  right,
  notice,
  onSaved,
}: Props): ReactNode {
  const [dialog, setDialog] = useState<"breakdown" | "save">();
  const close = (): void => setDialog(undefined);
  if (!useSheet(draft, ({ loaded }) => loaded))
    return (
      <Screen title={title}>
        <Loading />
      </Screen>
    );
  return (
    <Screen
      title={title}
      width="list"
      scroll={false}
      right={right}
      below={<Scoreboard draft={draft} onOpen={() => setDialog("breakdown")} />}
      footer={
        <SheetFooter
          draft={draft}
          notice={notice}
          onSave={() => setDialog("save")}
        />
      }
    >
      <SheetGrid draft={draft} />
      {dialog === "breakdown" && <Breakdown draft={draft} onClose={close} />}
      {dialog === "save" && (
        <SaveDialog
          draft={draft}
          onSaved={(id) => {
            close();
            onSaved(id);
          }}
          onClose={close}
        />
      )}
    </Screen>
  );
}
