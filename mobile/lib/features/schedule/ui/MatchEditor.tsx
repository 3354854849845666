import {
  alliances,
  levelOptions,
  matchLabel,
  type ScheduledMatch,
} from "@toolbox/rules/records";
import { MINUTE } from "@toolbox/rules/schedule";
import { allianceNames } from "@toolbox/rules/scoring";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { space } from "../../../colors";
import { Button, IconButton } from "../../../components/Button";
import { CheckRow, Segments } from "../../../components/Choices";
import { Confirm } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import { Screen } from "../../../components/Screen";
import { ErrorText, Txt } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import { useNow } from "../../../components/useNow";
import { DateTimeInput } from "../../../device/dateTime";
import type { DateTimeProps } from "../../../device/dateTimeTypes";
import { useWorkspace } from "../../../workspace/hooks";
import { allowReminders } from "../reminderState";
import { useMatchForm } from "../useMatchForm";
import { ReminderNote, ReminderSwitch } from "./ReminderSwitch";

const allianceOptions = alliances.map((value) => ({
  value,
  label: allianceNames[value],
}));

const labels = {
  eventName: "Event",
  matchNumber: "Match number",
  partners: "Partners",
  opponents: "Opponents",
  startTime: "Start time",
  queueTime: "Queue time",
};

function TimeField({
  error,
  ...input
}: DateTimeProps & { error?: string }): ReactNode {
  return (
    <View style={{ gap: space.label }}>
      <Txt kind="label">{`${input.label} time`}</Txt>
      <DateTimeInput {...input} />
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

export function MatchEditor({ match }: { match?: ScheduledMatch }): ReactNode {
  const { engine } = useWorkspace();
  const now = useNow(5000);
  const {
    form,
    change,
    errors,
    times,
    remind,
    save,
    restored,
    problem,
    question,
    leave,
  } = useMatchForm(match, now);
  const asking = useAction();
  const [deleting, setDeleting] = useState(false);
  const typed = (
    name: "eventName" | "matchNumber" | "partners" | "opponents",
  ) => ({
    label: labels[name],
    value: form[name],
    error: errors[name],
    onChangeText: (text: string) => change({ [name]: text }),
  });
  const toFix = Object.entries(labels)
    .flatMap(([name, label]) => (errors[name] ? label : []))
    .join(", ");
  return (
    <Screen
      title={match ? `Edit ${matchLabel(match)}` : "Add match"}
      right={
        match && (
          <IconButton
            icon="delete"
            label="Delete match"
            onPress={() => setDeleting(true)}
          />
        )
      }
      footer={
        <>
          <ErrorText>{toFix && `To fix: ${toFix}`}</ErrorText>
          <Button variant="accent" label="Save" onPress={save} />
        </>
      }
    >
      {restored && <Txt>Your unsaved changes were kept.</Txt>}
      <ErrorText>{problem}</ErrorText>
      <Field {...typed("eventName")} />
      <Segments
        label="Level"
        options={levelOptions}
        value={form.level}
        onChange={(level) => change({ level })}
      />
      <Field inputMode="numeric" {...typed("matchNumber")} />
      <Segments
        label="Alliance"
        options={allianceOptions}
        value={form.alliance}
        onChange={(alliance) => change({ alliance })}
      />
      <Field
        keyboardType="numbers-and-punctuation"
        placeholder="Team number"
        {...typed("partners")}
      />
      <Field
        keyboardType="numbers-and-punctuation"
        placeholder="Team numbers"
        {...typed("opponents")}
      />
      <TimeField
        label="Start"
        value={form.startTime}
        error={errors.startTime}
        onChange={(startTime) => change({ startTime })}
      />
      {times?.lateMinutes ? (
        <Txt>{`Enter times as scheduled. The event’s delay of ${times.lateMinutes} min is added to them.`}</Txt>
      ) : null}
      <CheckRow
        label="Set a time to queue"
        checked={form.queueTime !== undefined}
        onChange={(on) =>
          change({ queueTime: on ? form.startTime - 10 * MINUTE : undefined })
        }
      />
      {form.queueTime !== undefined && (
        <TimeField
          label="Queue"
          value={form.queueTime}
          error={errors.queueTime}
          onChange={(queueTime) => change({ queueTime })}
        />
      )}
      <ReminderSwitch
        label="Remind me"
        match={times}
        now={now}
        on={remind}
        onChange={(on) =>
          asking.run(async () =>
            change({ remind: on && (await allowReminders()) }),
          )
        }
      />
      <ErrorText>{asking.error}</ErrorText>
      <ReminderNote />
      {question}
      {match && deleting && (
        <Confirm
          title={`Delete ${matchLabel(match)}?`}
          message="It leaves the schedule for the whole team, and its reminder is cancelled."
          action="Delete"
          onConfirm={() =>
            engine.remove("scheduled-matches", match.id).then(leave)
          }
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
