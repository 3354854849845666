import { reminderTime, type OurMatch } from "@toolbox/rules/schedule";
import type { ReactNode } from "react";
import { CheckRow } from "../../../components/Choices";
import { ErrorText, Txt } from "../../../components/Txt";
import { refusalHelp, reminderCaveat } from "../../../device/reminders";
import { usePreferences } from "../../../storage/preferences";
import { venueTimeText } from "../../competition";
import { useReminderStatus } from "../reminderState";

type Props = {
  label: string;
  /** Missing while a form's times aren't valid. */
  match: Pick<OurMatch, "start" | "queue" | "timeZone"> | undefined;
  now: number;
  on: boolean;
  onChange(on: boolean): void;
};

export function ReminderSwitch({
  label,
  match,
  now,
  on,
  onChange,
}: Props): ReactNode {
  const refused = useReminderStatus((state) => state.permission === "refused");
  const lead = usePreferences((state) => state.reminderLeadMinutes);
  const at = match && reminderTime(match, lead);
  const when =
    at === undefined
      ? match && "Once it has a time"
      : at > now
        ? `At ${venueTimeText(at, match?.timeZone, now)}`
        : "Its reminder time has passed";
  return (
    <CheckRow
      role="switch"
      label={label}
      detail={refused ? "Notifications are off" : when}
      checked={on && !refused}
      disabled={refused}
      onChange={onChange}
    />
  );
}

/** Whatever stands between the user and a reminder. */
export function ReminderNote(): ReactNode {
  const { permission, failed } = useReminderStatus();
  if (failed)
    return (
      <ErrorText>
        Reminders couldn’t be set. Reopen the app to try again.
      </ErrorText>
    );
  const note = permission === "refused" ? refusalHelp : reminderCaveat;
  return note ? <Txt>{note}</Txt> : null;
}
