import type { ScoreSheet } from "@toolbox/rules/records";
import {
  isEmptySheet,
  rankingPoints,
  sheetNotes,
  sheetText,
} from "@toolbox/rules/scoring";
import type { Season } from "@toolbox/rules/season";
import { useState, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors } from "../../colors";
import { Button, IconButton } from "../../components/Button";
import { Row } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { ErrorText, Txt } from "../../components/Txt";
import { readForm } from "../sheetForm";
import type { SheetDraft } from "../useSheetDraft";
import { Breakdown } from "./Breakdown";
import { SaveDialog } from "./SaveDialog";
import { Scoreboard } from "./Scoreboard";
import { SheetGrid } from "./SheetGrid";

type Props = {
  title: string;
  season: Season;
  draft: SheetDraft;
  saved?: ScoreSheet;
  right: ReactNode;
  /** Above the buttons. */
  notice?: ReactNode;
  onSaved(id: string): void;
};

export function SheetEditor({
  title,
  season,
  draft,
  saved,
  right,
  notice,
  onSaved,
}: Props): ReactNode {
  const [dialog, setDialog] = useState<"breakdown" | "save">();
  const close = (): void => setDialog(undefined);
  const { columns, form, competition } = draft;
  if (!draft.loaded)
    return (
      <Screen title={title}>
        <ActivityIndicator aria-label="Loading" color={colors.accent.rest} />
      </Screen>
    );

  const ranked = form.mode === "practice" || form.level === "qualification";
  const shown = {
    season,
    columns,
    ranking: ranked
      ? rankingPoints(season, columns, competition?.tier)
      : undefined,
  };
  const [note, ...moreNotes] = sheetNotes(season, columns);
  const unnamed = { ...form, redTeams: [], blueTeams: [] };
  const footer = (
    <>
      <ErrorText>
        {draft.writeFailed
          ? "This phone's storage refused the last change. Keep the app open and free some space."
          : undefined}
      </ErrorText>
      {note ? (
        <Txt maxFontSizeMultiplier={1.4}>
          {note}
          {moreNotes.length > 0 && ` (+${moreNotes.length} more)`}
        </Txt>
      ) : null}
      {notice}
      <Row>
        <IconButton
          icon="undo"
          label="Undo"
          disabled={!draft.canUndo}
          onPress={draft.undo}
        />
        <Button
          label="Reset"
          disabled={isEmptySheet(columns)}
          onPress={draft.reset}
        />
        <Button
          variant="accent"
          label="Save"
          onPress={() => setDialog("save")}
          style={styles.grow}
        />
      </Row>
    </>
  );
  return (
    <Screen
      title={title}
      width="main"
      scroll={false}
      right={right}
      below={<Scoreboard {...shown} onOpen={() => setDialog("breakdown")} />}
      footer={footer}
    >
      <SheetGrid season={season} columns={columns} onSet={draft.set} />
      {dialog === "breakdown" && (
        <Breakdown
          {...shown}
          text={sheetText(season, {
            ...((saved && readForm(form, []).details) ?? unnamed),
            ...columns,
          })}
          onClose={close}
        />
      )}
      {dialog === "save" && (
        <SaveDialog
          season={season}
          draft={draft}
          sheetId={saved?.id}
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

const styles = StyleSheet.create({ grow: { flex: 1 } });
