import { sheetTitle } from "@toolbox/rules/scoring";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { colors } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Txt } from "../../../components/Txt";
import { useRecord, useSeason } from "../../../workspace/hooks";
import { totalsText } from "../totalsText";
import { useSheet, useSheetDraft } from "../useSheetDraft";
import { SheetEditor } from "./SheetEditor";

export function Calculator(): ReactNode {
  const season = useSeason();
  const draft = useSheetDraft(season);
  const [lastId, setLastId] = useState<string>();
  const last = useRecord("score-sheets", lastId);
  // The notice goes at the first tap on the next sheet.
  const justSaved = useSheet(draft, ({ canUndo }) =>
    last && !last.deleted && last.seasonId === season.id && !canUndo
      ? last
      : undefined,
  );
  return (
    <SheetEditor
      title="Calculator"
      draft={draft}
      right={
        <IconButton
          icon="history"
          label="Saved sheets"
          onPress={() => router.push("/sheets")}
        />
      }
      notice={
        justSaved && (
          <Txt role="alert" center color={colors.good}>
            {sheetTitle(justSaved)} saved, {totalsText(season, justSaved)}
          </Txt>
        )
      }
      onSaved={setLastId}
    />
  );
}
