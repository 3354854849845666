import { levelOptions } from "@toolbox/rules/records";
import { allianceOptions } from "@toolbox/rules/scoring";
import type { ReactNode } from "react";
import { Segments } from "../../../components/Choices";
import { Confirm } from "../../../components/Dialog";
import { FormField } from "../../../components/FormField";
import { Pane } from "../../../components/Pane";
import { ErrorText, Txt } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import { useNow } from "../../../components/useNow";
import { SaveButton } from "../../../editing/buttons";
import { ClashNotice } from "../../../editing/ClashNotice";
import { DraftNotice } from "../../../editing/DraftNotice";
import { useRecord } from "../../../workspace/hooks";
import { allowReminders } from "../reminderState";
import { labels, useMatchForm } from "../useMatchForm";
import { ReminderNote, ReminderSwitch } from "./ReminderSwitch";
import { TimeFields } from "./TimeFields";

export function MatchEditor({
  id,
  onSaved,
}: {
  id: string;
  onSaved(): void;
}): ReactNode {
  const now = useNow(5000);
  const record = useRecord("scheduled-matches", id);
  const { draft, form, times, remind, isListed, question } = useMatchForm(
    id,
    now,
    onSaved,
  );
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
      {isListed ? (
        <Txt>Its colour and teams come from the line-up.</Txt>
      ) : (
        <>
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
        </>
      )}
      <TimeFields
        form={form}
        lateMinutes={times?.lateMinutes ?? 0}
        onChange={draft.edit}
      />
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
      {question && (
        <Confirm
          title="Is this right?"
          message={question.text}
          action="Save anyway"
          cancel="Keep editing"
          variant="accent"
          onConfirm={question.save}
          onClose={question.close}
        />
      )}
    </Pane>
  );
}
