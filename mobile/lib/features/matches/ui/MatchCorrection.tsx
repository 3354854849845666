import {
  dayOf,
  lineupEdits,
  matchEdit,
  type RecordEdit,
} from "@toolbox/rules/competition";
import { ownMatches } from "@toolbox/rules/lineup";
import {
  stationFields,
  teamsFormSchema,
  teamsValuesOf,
} from "@toolbox/rules/matches";
import {
  alliances,
  type HeldRecords,
  type MatchRecord,
} from "@toolbox/rules/records";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { Row } from "../../../components/Card";
import { CheckRow } from "../../../components/Choices";
import { FormField } from "../../../components/FormField";
import { Pane } from "../../../components/Pane";
import { RowsCard } from "../../../components/RowsCard";
import { ErrorText } from "../../../components/Txt";
import { DateTimeInput } from "../../../device/dateTime";
import { SaveButton } from "../../../editing/buttons";
import { DraftNotice } from "../../../editing/DraftNotice";
import { ticked } from "../../../editing/ticked";
import { useDraftForm } from "../../../editing/useDraftForm";
import { usePartDraft } from "../../../editing/usePartDraft";
import { useWorkspace } from "../../../workspace/hooks";
import type { OpenMatch } from "../useMatch";

const schema = teamsFormSchema.and(
  z.object({
    start: z.number("Choose a day and a time, or turn this off.").optional(),
  }),
);
const labels = {
  ...Object.fromEntries(stationFields.map(({ name, label }) => [name, label])),
  start: "Start time",
};

/** The picker works on this phone's clock, so the venue's day and time are read as if they were local. */
function startOf({ figures: { contents }, stored }: OpenMatch): {
  start?: number;
  firstDay: string;
} {
  const firstDay = contents.competition
    ? dayOf(contents.competition)
    : stored.createdAt.slice(0, 10);
  const listed = ownMatches(
    contents.matches,
    stored.red[0] ?? stored.blue[0] ?? 0,
    firstDay,
  );
  const start =
    stored.startTime ??
    listed.find(({ match }) => match.id === stored.id)?.startsAt;
  return { start: start ? parseISO(start).getTime() : undefined, firstDay };
}

function timeEdits(
  records: HeldRecords,
  stored: MatchRecord,
  start: number | undefined,
): RecordEdit[] {
  if (start === undefined)
    return [
      matchEdit(stored, {
        date: null,
        time: null,
        startTime: null,
        queueTime: null,
      }),
    ];
  const { competitionId, level, number, play, red, blue } = stored;
  const [date, time] = [
    lightFormat(start, "yyyy-MM-dd"),
    lightFormat(start, "HH:mm"),
  ];
  return [
    ...lineupEdits(records, competitionId, [
      { level, number, play, red, blue, date, time },
    ]),
    matchEdit(stored, { startTime: null }),
  ];
}

/** Corrects a match's teams, surrogates and time. */
export function MatchCorrection({
  open,
  onSaved,
}: {
  open: OpenMatch;
  onSaved(): void;
}): ReactNode {
  const { engine } = useWorkspace();
  const { stored, label } = open;
  const { start, firstDay } = startOf(open);
  const { draft, finish } = usePartDraft(
    "matches",
    `${stored.id}-teams`,
    useMemo(
      () => ({
        ...teamsValuesOf(stored),
        start,
        competitionId: stored.competitionId,
      }),
      [stored, start],
    ),
  );
  const form = useDraftForm(draft, {
    schema,
    labels,
    async onSave({ red, blue, surrogates, start: chosen }) {
      const edit = matchEdit(stored, {
        red,
        blue,
        surrogates: surrogates.length > 0 ? surrogates : null,
      });
      const retimed =
        chosen === start
          ? []
          : timeEdits(engine.store.getState().records, stored, chosen);
      await finish([edit, ...retimed], `${label} corrected`);
      onSaved();
    },
  });
  const { values } = form;
  // Only a playoff alliance has a third team, unless a file gave this match more.
  const usual = stored.level === "playoff" ? 3 : 2;
  const fields = stationFields.filter(
    ({ alliance, position }) =>
      position <= Math.max(usual, stored[alliance].length),
  );
  return (
    <Pane footer={<SaveButton form={form} />}>
      <DraftNotice draft={draft} />
      {alliances.map((side) => (
        <Row key={side} style={styles.teams}>
          {fields
            .filter(({ alliance }) => alliance === side)
            .map(({ name, label }) => (
              <FormField
                key={name}
                control={form.control}
                name={name}
                label={label}
                inputMode="numeric"
                style={styles.team}
              />
            ))}
        </Row>
      ))}
      <CheckRow
        label="It has a start time"
        detail="As scheduled, on the venue’s clock"
        checked={values.start !== undefined}
        onChange={(on) =>
          draft.edit({
            start: on
              ? (start ?? parseISO(`${firstDay}T12:00`).getTime())
              : undefined,
          })
        }
      />
      {values.start !== undefined && (
        <DateTimeInput
          label="Start"
          value={values.start}
          onChange={(time) => draft.edit({ start: time })}
        />
      )}
      <ErrorText>{form.errorOf("start")}</ErrorText>
      {stored.level === "qualification" && (
        <RowsCard heading="Surrogates">
          {fields.map(({ name, label }) => (
            <CheckRow
              key={name}
              label={`${values[name].trim() || label} is a surrogate`}
              checked={values.marked.includes(name)}
              onChange={(on) =>
                draft.edit({ marked: ticked(values.marked, name, on) })
              }
            />
          ))}
        </RowsCard>
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  teams: { alignItems: "flex-start", flexWrap: "wrap" },
  team: { flexGrow: 1, flexBasis: 120 },
});
