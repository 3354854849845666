import type { ScoreSheet } from "@toolbox/rules/records";
import { sheetTitle } from "@toolbox/rules/scoring";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, IconButton } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { goBack, NotFound, Screen } from "../../../components/Screen";
import { ErrorText } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import { useRecord, useSeason, useWorkspace } from "../../../workspace/hooks";
import { useSheet, useSheetDraft } from "../useSheetDraft";
import { SheetEditor } from "./SheetEditor";

function OpenSheet({ sheet }: { sheet: ScoreSheet }): ReactNode {
  const { engine } = useWorkspace();
  const season = useSeason(sheet.seasonId);
  const draft = useSheetDraft(season, sheet);
  const edited = useSheet(draft, (now) => now.edited);
  const removal = useAction();
  if (sheet.deleted)
    return (
      <Screen title={sheetTitle(sheet)}>
        <Empty icon="delete" title="Sheet deleted">
          <Button
            icon="undo"
            label="Undo delete"
            onPress={() => engine.restore("score-sheets", sheet.id)}
          />
          <Button variant="accent" label="Done" onPress={goBack} />
        </Empty>
      </Screen>
    );
  return (
    <SheetEditor
      title={sheetTitle(sheet)}
      draft={draft}
      right={
        <IconButton
          icon="delete"
          label="Delete sheet"
          onPress={() =>
            removal.run(() => engine.remove("score-sheets", sheet.id))
          }
        />
      }
      notice={
        <>
          <ErrorText>{removal.error}</ErrorText>
          {edited && (
            <Button
              variant="plain"
              label="Discard unsaved changes"
              onPress={draft.discard}
            />
          )}
        </>
      }
      onSaved={() => router.dismissTo("/sheets")}
    />
  );
}

export function SavedSheet({ id }: { id: string }): ReactNode {
  const sheet = useRecord("score-sheets", id);
  return sheet ? <OpenSheet sheet={sheet} /> : <NotFound what="score sheet" />;
}
