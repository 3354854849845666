import { stationLabel } from "@toolbox/rules/lineup";
import { tagFields, tagLabels } from "@toolbox/rules/practice";
import { alliances, levelOptions, type Match } from "@toolbox/rules/records";
import { ordinal } from "@toolbox/rules/stats";
import { timerModeOptions } from "@toolbox/rules/timer";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Field } from "../../../components/Field";
import { FormField } from "../../../components/FormField";
import type { DraftForm } from "../../../editing/useDraftForm";
import type { SheetDraft } from "../sheetDraft";
import { teamsOf, type SheetValues } from "../sheetForm";

type Props = {
  draft: SheetDraft;
  form: DraftForm<SheetValues>;
  lineup: readonly Match[];
};

export const labels = {
  matchNumber: "Match number",
  redTeams: "Red teams",
  blueTeams: "Blue teams",
  note: "Note",
  ...tagLabels,
};

const mostPlays = 9;

export function MatchFields({ draft, form }: Props): ReactNode {
  const { level, play = 1 } = form.values;
  const plays = Array.from(
    { length: Math.min(play + 1, mostPlays) },
    (_, at) => ({
      value: at + 1,
      label: ordinal(at + 1),
    }),
  );
  return (
    <>
      <Segments
        label="Level"
        options={levelOptions}
        value={level}
        onChange={(next) =>
          next !== level && draft.edit({ level: next, play: undefined })
        }
      />
      <FormField
        control={form.control}
        name="matchNumber"
        label={labels.matchNumber}
        inputMode="numeric"
        selectTextOnFocus
        hint={draft.competition?.name}
        onSubmitEditing={form.submit}
      />
      {level === "playoff" && (
        <Segments
          label="Play (a tie is played again)"
          options={plays}
          value={play}
          onChange={(next) => draft.edit({ play: next > 1 ? next : undefined })}
        />
      )}
    </>
  );
}

function TeamFields({ draft, form, lineup }: Props): ReactNode {
  const teams = teamsOf(form.values, lineup);
  return alliances.map((alliance) => {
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
              draft.edit({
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
  });
}

function RunFields({ draft, form }: Props): ReactNode {
  return (
    <>
      {tagFields.map((name) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          label={labels[name]}
          placeholder="Optional"
        />
      ))}
      <Segments
        label="Kind of run"
        options={timerModeOptions}
        value={form.values.timerMode ?? "full"}
        onChange={(timerMode) => draft.edit({ timerMode })}
      />
    </>
  );
}

/** What most sheets go without. One button stands for it until it is tapped or something is filled in. */
export function OptionalFields(props: Props): ReactNode {
  const { values, control } = props.form;
  const [opened, setOpened] = useState(
    [
      values.note,
      values.timerMode,
      values.drivers,
      values.robotVersion,
      ...values.redTeams,
      ...values.blueTeams,
    ].some(Boolean),
  );
  if (opened)
    return (
      <>
        <TeamFields {...props} />
        <FormField
          control={control}
          name="note"
          label={labels.note}
          placeholder="Optional"
          multiline
        />
        {values.mode === "practice" && <RunFields {...props} />}
      </>
    );
  const fromLineup = Object.values(teamsOf(values, props.lineup))
    .map((side) => side.join(" ").trim())
    .filter(Boolean)
    .join(" v ");
  return (
    <Button
      icon="edit"
      label={fromLineup || "Add teams or a note"}
      onPress={() => setOpened(true)}
    />
  );
}

const styles = StyleSheet.create({
  teams: { alignItems: "flex-start" },
  team: { flex: 1 },
});
