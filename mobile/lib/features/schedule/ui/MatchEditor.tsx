import { alliances, levelOptions } from "@toolbox/rules/records";
import { MINUTE } from "@toolbox/rules/schedule";
import { allianceNames } from "@toolbox/rules/scoring";
import type { ReactNode } from "react";
import { View } from "react-native";
import { space } from "../../../colors";
import { CheckRow, Segments } from "../../../components/Choices";
import { FormField } from "../../../components/FormField";
import { Pane } from "../../../components/Pane";
import { ErrorText, Txt } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import { useNow } from "../../../components/useNow";
import { DateTimeInput } from "../../../device/dateTime";
import type { DateTimeProps } from "../../../device/dateTimeTypes";
import { SaveButton } from "../../../editing/buttons";
import { ClashNotice } from "../../../editing/ClashNotice";
import { DraftNotice } from "../../../editing/DraftNotice";
import { useRecord } from "../../../workspace/hooks";
import { allowReminders } from "../reminderState";
import { labels, useMatchForm } from "../useMatchForm";
import { ReminderNote, ReminderSwitch } from "./ReminderSwitch";

const allianceOptions = alliances.map((value) => ({
  value,
  label: allianceNames[value],
}));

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

export function MatchEditor({
  id,
  onSaved,
}: {
  id: string;
  onSaved(): void;
}): ReactNode {
  const now = useNow(5000);
  const record = useRecord("scheduled-matches", id);
  const { draft, form, times, remind } = useMatchForm(id, now, onSaved);
  const { control, values } = form;
  const asking = useAction();
  const typed = (
    name: "eventName" | "matchNumber" | "partners" | "opponents",
  ) => ({ control, name, label: labels[name] });
  return (
    <Pane footer={<SaveButton form={form} />}>
      <DraftNotice draft={draft} />
      <ClashNotice name="scheduled-matches" record={record} />
      <FormField {...typed("eventName")} />
      <Segments
        label="Level"
        options={levelOptions}
        value={values.level}
        onChange={(level) => draft.edit({ level })}
      />
      <FormField inputMode="numeric" {...typed("matchNumber")} />
      <Segments
        label="Alliance"
        options={allianceOptions}
        value={values.alliance}
        onChange={(alliance) => draft.edit({ alliance })}
      />
      <FormField
        keyboardType="numbers-and-punctuation"
        placeholder="Team number"
        {...typed("partners")}
      />
      <FormField
        keyboardType="numbers-and-punctuation"
        placeholder="Team numbers"
        {...typed("opponents")}
      />
      <TimeField
        label="Start"
        value={values.startTime}
        error={form.errorOf("startTime")}
        onChange={(startTime) => draft.edit({ startTime })}
      />
      {times?.lateMinutes ? (
        <Txt>{`Enter times as scheduled. The event’s delay of ${times.lateMinutes} min is added to them.`}</Txt>
      ) : null}
      <CheckRow
        label="Set a time to queue"
        checked={values.queueTime !== undefined}
        onChange={(on) =>
          draft.edit({
            queueTime: on ? values.startTime - 10 * MINUTE : undefined,
          })
        }
      />
      {values.queueTime !== undefined && (
        <TimeField
          label="Queue"
          value={values.queueTime}
          error={form.errorOf("queueTime")}
          onChange={(queueTime) => draft.edit({ queueTime })}
        />
      )}
      <ReminderSwitch
        label="Remind me"
        match={times}
        now={now}
        on={remind}
        onChange={(on) =>
          asking.run(async () =>
            draft.edit({ reminder: on && (await allowReminders()) }),
          )
        }
      />
      <ErrorText>{asking.error}</ErrorText>
      <ReminderNote />
    </Pane>
  );
}
