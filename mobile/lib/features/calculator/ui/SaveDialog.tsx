import { stationLabel } from "@toolbox/rules/lineup";
import { alliances, levelOptions } from "@toolbox/rules/records";
import { sheetNotes, sheetTitle } from "@toolbox/rules/scoring";
import { parseWholeNumber } from "@toolbox/rules/typed";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import { FormField } from "../../../components/FormField";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { SaveButton } from "../../../editing/buttons";
import { useDraftState } from "../../../editing/useDraft";
import { useDraftForm } from "../../../editing/useDraftForm";
import { useContentsOf } from "../../../workspace/competition";
import type { SheetDraft } from "../sheetDraft";
import {
  nextSheet,
  sheetFormSchema,
  teamsOf,
  type SheetDetails,
} from "../sheetForm";
import { totalsText } from "../totalsText";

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
const labels = {
  matchNumber: "Match number",
  redTeams: "Red teams",
  blueTeams: "Blue teams",
  note: "Note",
};

export function SaveDialog({
  draft,
  onSaved,
  onOpenSheet,
  onClose,
}: Props): ReactNode {
  const { season, competition, edit } = draft;
  const { record, values, columns } = useDraftState(draft, (sheet) => sheet);
  const { matches: lineup, sheets } = useContentsOf(competition?.id);

  async function onSave(details: SheetDetails): Promise<void> {
    // A saved sheet keeps the counts that today's Season record lacks. A new one would be refused for them.
    const { red, blue } = record ? draft.read().values : draft.read().columns;
    const competitionId =
      details.mode === "match"
        ? (record?.competitionId ?? competition?.id)
        : undefined;
    await draft.save(
      { ...details, red, blue, competitionId },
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

  const [unfolded, setUnfolded] = useState(
    values.note !== "" || values.redTeams.length + values.blueTeams.length > 0,
  );
  const teams = teamsOf(values, lineup);
  const summary = Object.values(teams)
    .map((side) => side.join(" ").trim())
    .filter(Boolean)
    .join(" v ");
  const twin = sheets.find(
    (sheet) =>
      values.mode === "match" &&
      sheet.mode === "match" &&
      sheet.id !== record?.id &&
      sheet.seasonId === season.id &&
      sheet.level === values.level &&
      sheet.matchNumber === parseWholeNumber(values.matchNumber),
  );

  return (
    <Dialog
      title={`Save ${totalsText(season, columns)}`}
      onClose={onClose}
      actions={
        <>
          <SaveButton
            form={form}
            label={twin && !record ? "Save a second sheet" : "Save sheet"}
          />
          <Button variant="plain" label="Keep scoring" onPress={onClose} />
        </>
      }
    >
      <Segments
        label="Save as"
        hideLabel
        options={modes}
        value={values.mode}
        onChange={(mode) => edit({ mode })}
      />
      {values.mode === "match" && (
        <>
          <Segments
            label="Level"
            options={levelOptions}
            value={values.level}
            onChange={(level) => edit({ level })}
          />
          <FormField
            control={form.control}
            name="matchNumber"
            label={labels.matchNumber}
            inputMode="numeric"
            selectTextOnFocus
            hint={competition?.name}
          />
        </>
      )}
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
      {unfolded ? (
        <>
          {alliances.map((alliance) => {
            const side = `${alliance}Teams` as const;
            return (
              <Row key={alliance} style={styles.teams}>
                {teams[side].map((text, index) => (
                  <Field
                    key={index}
                    label={stationLabel({ alliance, position: index + 1 })}
                    placeholder="Optional"
                    inputMode="numeric"
                    value={text}
                    error={form.errorOf(`${side}.${index}`)}
                    onChangeText={(typed) =>
                      edit({
                        ...teams,
                        [side]: teams[side].map((old, at) =>
                          at === index ? typed : old,
                        ),
                      })
                    }
                    style={styles.team}
                  />
                ))}
              </Row>
            );
          })}
          <FormField
            control={form.control}
            name="note"
            label={labels.note}
            placeholder="Optional"
          />
        </>
      ) : (
        <Button
          icon="edit"
          label={summary || "Add teams or a note"}
          onPress={() => setUnfolded(true)}
        />
      )}
      {sheetNotes(season, columns).map((note) => (
        <Txt key={note}>{note}</Txt>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  teams: { alignItems: "flex-start" },
  team: { flex: 1 },
});
