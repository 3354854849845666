import { matchEdit } from "@toolbox/rules/competition";
import {
  stationFields,
  teamsFormSchema,
  teamsValuesOf,
} from "@toolbox/rules/matches";
import { alliances } from "@toolbox/rules/records";
import {
  fromVenueClock,
  onVenueClock,
  startChange,
} from "@toolbox/rules/schedule";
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
import { planEdits } from "../../drawPad";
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

/** Corrects a match's teams, surrogates and time. */
export function MatchCorrection({
  open,
  onSaved,
}: {
  open: OpenMatch;
  onSaved(): void;
}): ReactNode {
  const { engine, workspace } = useWorkspace();
  const { stored, label, slot } = open;
  const { competition } = open.timetable;
  const { timeZone } = competition;
  const start = slot.printed && onVenueClock(slot.printed, timeZone);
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
        ...(chosen !== start &&
          startChange(
            competition,
            slot,
            chosen && fromVenueClock(chosen, timeZone),
          )),
      });
      const { records } = engine.store.getState();
      const also = planEdits(records, [edit], workspace.teamNumber);
      await finish(edit, `${label} corrected`, { also });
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
      <DraftNotice draft={draft} recordDeleted={stored.deleted} />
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
              ? (start ?? parseISO(`${slot.day}T12:00`).getTime())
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
