import { stationLabel } from "@toolbox/rules/lineup";
import { alliances, levelOptions } from "@toolbox/rules/records";
import { sheetNotes, sheetTitle } from "@toolbox/rules/scoring";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import { ErrorText, Txt } from "../../../components/Txt";
import { useMatches } from "../../../workspace/competition";
import { useRecords } from "../../../workspace/hooks";
import { numberOf, readForm, teamsOf } from "../sheetForm";
import type { SheetDraft } from "../sheetDraft";
import { useSheet } from "../useSheetDraft";
import { totalsText } from "../totalsText";

type Props = {
  draft: SheetDraft;
  onSaved(id: string): void;
  onClose(): void;
};

const modes = [
  { value: "practice", label: "Practice run" },
  { value: "match", label: "Match" },
] as const;

export function SaveDialog({ draft, onSaved, onClose }: Props): ReactNode {
  const { season, saved, competition, setForm } = draft;
  const { form, columns } = useSheet(draft, (sheet) => sheet);
  const [tried, setTried] = useState(false);
  const [saving, setSaving] = useState(false);
  const [unfolded, setUnfolded] = useState(Boolean(form.teams ?? form.note));
  const lineup = useMatches(competition?.id);
  const teams = teamsOf(form, lineup);
  const { details, errors } = readForm(form, lineup);
  const summary = alliances
    .map((alliance) => teams[alliance].join(" ").trim())
    .filter(Boolean)
    .join(" v ");
  const errorOf = (field: string): string | undefined =>
    tried ? errors[field] : undefined;
  const twin = useRecords("score-sheets").find(
    (sheet) =>
      !saving &&
      form.mode === "match" &&
      sheet.mode === "match" &&
      sheet.id !== saved?.id &&
      sheet.seasonId === season.id &&
      sheet.competitionId === competition?.id &&
      sheet.level === form.level &&
      sheet.matchNumber === numberOf(form.number),
  );

  async function save(): Promise<void> {
    setTried(true);
    if (!details) return setUnfolded(unfolded || !errors.number);
    setSaving(true);
    onSaved(await draft.save(details).finally(() => setSaving(false)));
  }

  return (
    <Dialog title={`Save ${totalsText(season, columns)}`} onClose={onClose}>
      <Segments
        label="Save as"
        hideLabel
        options={modes}
        value={form.mode}
        onChange={(mode) => setForm({ mode })}
      />
      {form.mode === "match" && (
        <>
          <Segments
            label="Level"
            options={levelOptions}
            value={form.level}
            onChange={(level) => setForm({ level })}
          />
          <Field
            label="Match number"
            inputMode="numeric"
            selectTextOnFocus
            value={form.number}
            error={errorOf("number")}
            hint={competition?.name}
            onChangeText={(number) => setForm({ number })}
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
              router.push(`/sheets/${twin.id}`);
            }}
          />
        </Card>
      )}
      {unfolded ? (
        <>
          {alliances.map((alliance) => (
            <Row key={alliance} style={styles.teams}>
              {teams[alliance].map((text, index) => (
                <Field
                  key={index}
                  label={stationLabel({ alliance, position: index + 1 })}
                  placeholder="Optional"
                  inputMode="numeric"
                  value={text}
                  error={errorOf(alliance + index)}
                  onChangeText={(typed) =>
                    setForm({
                      teams: {
                        ...teams,
                        [alliance]: teams[alliance].map((old, at) =>
                          at === index ? typed : old,
                        ),
                      },
                    })
                  }
                  style={styles.team}
                />
              ))}
            </Row>
          ))}
          <Field
            label="Note"
            placeholder="Optional"
            value={form.note}
            error={errorOf("note")}
            onChangeText={(note) => setForm({ note })}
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
      <ErrorText>
        {tried && !details ? "Not saved. Fix the marked field." : undefined}
      </ErrorText>
      <Button
        variant="accent"
        label={twin && !saved ? "Save a second sheet" : "Save sheet"}
        onPress={save}
      />
      <Button variant="plain" label="Keep scoring" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  teams: { alignItems: "flex-start" },
  team: { flex: 1 },
});
