import { sheetTitle } from "@toolbox/rules/scoring";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { colors } from "../../colors";
import { IconButton } from "../../components/Button";
import { Txt } from "../../components/Txt";
import { useRecord, useSeason } from "../../workspace/hooks";
import { totalsText } from "../totalsText";
import { useSheetDraft } from "../useSheetDraft";
import { SheetEditor } from "./SheetEditor";

export function Calculator(): ReactNode {
  const season = useSeason();
  const draft = useSheetDraft(season);
  const [lastId, setLastId] = useState<string>();
  const last = useRecord("score-sheets", lastId);
  const justSaved =
    last && !last.deleted && last.seasonId === season.id && !draft.canUndo;
  return (
    <SheetEditor
      title="Calculator"
      season={season}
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
            {sheetTitle(last)} saved, {totalsText(season, last)}
          </Txt>
        )
      }
      onSaved={setLastId}
    />
  );
}
