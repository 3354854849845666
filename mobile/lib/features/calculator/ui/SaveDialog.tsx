import { alliances, type Alliance } from "@toolbox/rules/records";
import {
  allianceNames,
  isEmptySheet,
  ourPossibleSides,
  sheetNotes,
  sheetTitle,
} from "@toolbox/rules/scoring";
import { isOfMatch } from "@toolbox/rules/stats";
import { parseWholeNumber } from "@toolbox/rules/typed";
import type { ReactNode } from "react";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { SaveButton } from "../../../editing/buttons";
import { useDraftState } from "../../../editing/useDraft";
import { useDraftForm } from "../../../editing/useDraftForm";
import { useContentsOf } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import type { SheetDraft } from "../sheetDraft";
import { nextSheet, sheetFormSchema, type SheetDetails } from "../sheetForm";
import { totalsText } from "../words";
import { labels, MatchFields, OptionalFields } from "./saveFields";

type Props = {
  draft: SheetDraft;
  onSaved?(): void;
  onOpenSheet(id: string): void;
  onClose(): void;
};

const modes = [
  { value: "practice", label: "Practice run" },
  { value: "match", label: "Match" },
] as const;

/** The side that the form offers as ours. It offers none when the run's teams or scores show which it is. */
function chosenSide(
  draft: SheetDraft,
  teamNumber: number,
): Alliance | undefined {
  const { values, columns } = draft.read();
  const sheet = {
    ...columns,
    redTeams: values.redTeams.map(parseWholeNumber).filter(Boolean),
    blueTeams: values.blueTeams.map(parseWholeNumber).filter(Boolean),
  };
  const isNamed = [...sheet.redTeams, ...sheet.blueTeams].includes(teamNumber);
  if (values.mode === "match" || isNamed) return undefined;
  const isOpen = ourPossibleSides(draft.season, sheet, teamNumber).length > 1;
  return values.ourAlliance ?? (isOpen ? "red" : undefined);
}

export function SaveDialog({
  draft,
  onSaved,
  onOpenSheet,
  onClose,
}: Props): ReactNode {
  const { season, competition, edit } = draft;
  const { record, values, columns, score, tier } = useDraftState(
    draft,
    (sheet) => sheet,
  );
  const { matches: lineup, sheets } = useContentsOf(competition?.id);
  const ourAlliance = chosenSide(draft, useWorkspace().workspace.teamNumber);

  async function onSave(details: SheetDetails): Promise<void> {
    // A saved sheet keeps the counts that today's Season record lacks. A new one would be refused for them.
    const { red, blue } = record ? draft.read().values : draft.read().columns;
    const place =
      details.mode === "match"
        ? {
            competitionId: record?.competitionId ?? competition?.id,
            tier: undefined,
          }
        : { competitionId: undefined, tier };
    await draft.save(
      { ...details, ...place, red, blue, ourAlliance },
      { carry: record ? undefined : nextSheet(details) },
    );
    showToast(`${sheetTitle(details)} saved, ${totalsText(season, columns)}`);
    onClose();
    onSaved?.();
  }
  const form = useDraftForm(draft, {
    schema: sheetFormSchema(lineup),
    labels,
    onSave,
  });
  const fields = { draft, form, lineup };

  const { level, play } = values;
  const number = parseWholeNumber(values.matchNumber);
  const twin = sheets.find(
    (sheet) =>
      values.mode === "match" &&
      sheet.mode === "match" &&
      sheet.id !== record?.id &&
      sheet.seasonId === season.id &&
      isOfMatch(sheet, { level, number, play }),
  );
  const blank = isEmptySheet(columns);
  const action = twin && !record ? "Save a second sheet" : "Save sheet";

  return (
    <Dialog
      title={
        blank ? "Save a blank sheet?" : `Save ${totalsText(season, columns)}`
      }
      onClose={onClose}
      actions={
        <>
          <SaveButton form={form} label={blank ? "Save it blank" : action} />
          <Button variant="plain" label="Keep scoring" onPress={onClose} />
        </>
      }
    >
      {blank && <Txt color={colors.stale}>Nothing has been scored on it.</Txt>}
      <Segments
        label="Save as"
        hideLabel
        options={modes}
        value={values.mode}
        onChange={(mode) => edit({ mode })}
      />
      {values.mode === "match" && <MatchFields {...fields} />}
      {twin && (
        <Card>
          <Txt color={colors.stale}>
            {sheetTitle(twin)} is already saved as {totalsText(season, twin)}.
          </Txt>
          <Button
            label="Open that sheet"
            onPress={() => {
              onClose();
              onOpenSheet(twin.id);
            }}
          />
        </Card>
      )}
      {ourAlliance && (
        <Segments
          label="Our side"
          options={alliances.map((value) => ({
            value,
            label: `${allianceNames[value]} ${score[value].total}`,
          }))}
          value={ourAlliance}
          onChange={(side) => edit({ ourAlliance: side })}
        />
      )}
      <OptionalFields {...fields} />
      {sheetNotes(season, columns).map((note) => (
        <Txt key={note}>{note}</Txt>
      ))}
    </Dialog>
  );
}
