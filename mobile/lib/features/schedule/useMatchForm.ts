import type { ScheduledMatch } from "@toolbox/rules/records";
import {
  inheritedDelay,
  matchFormSchema,
  MINUTE,
  type MatchForm,
} from "@toolbox/rules/schedule";
import { useState } from "react";
import { useStore } from "zustand";
import { fieldErrors } from "../../components/fieldErrors";
import { useOpened, useUnsaved } from "../../workspace/editing";
import { useCompetition } from "../../workspace/competition";
import { useRecords, useWorkspace } from "../../workspace/hooks";
import { reminderSwitches, switchReminder } from "./reminderState";

function blankForm(eventName: string): MatchForm {
  const step = 5 * MINUTE;
  return {
    eventName,
    level: "qualification",
    matchNumber: "",
    alliance: "red",
    partners: "",
    opponents: "",
    startTime: Math.ceil(Date.now() / step) * step + 30 * MINUTE,
    queueTime: undefined,
  };
}

function formOf(match: ScheduledMatch): MatchForm {
  return {
    eventName: match.eventName,
    level: match.level,
    matchNumber: String(match.matchNumber),
    alliance: match.alliance,
    partners: match.partners.join(", "),
    opponents: match.opponents.join(", "),
    startTime: Date.parse(match.startTime),
    queueTime:
      match.queueTime === undefined ? undefined : Date.parse(match.queueTime),
  };
}

/** `remind` is unset until its switch is touched. */
type Typed = MatchForm & { remind?: boolean };

type State = ReturnType<typeof useUnsaved> & {
  form: MatchForm;
  change(fields: Partial<Typed>): void;
  errors: Record<string, string | undefined>;
  restored: boolean;
  /** The form's times with the delay that they will have, once they are valid. */
  times:
    Pick<ScheduledMatch, "startTime" | "queueTime" | "lateMinutes"> | undefined;
  remind: boolean;
  /** Leaves the editor, unless a field needs fixing. */
  save(): Promise<void>;
};

export function useMatchForm(
  match: ScheduledMatch | undefined,
  now: number,
): State {
  const session = useWorkspace();
  const matches = useRecords("scheduled-matches");
  const eventName =
    useCompetition()?.name ?? matches[matches.length - 1]?.eventName ?? "";
  const opened = useOpened<"scheduled-matches", Typed>(
    "scheduled-matches",
    match,
    () => (match ? formOf(match) : blankForm(eventName)),
  );
  const [form, setForm] = useState(opened.value);
  const unsaved = useUnsaved(opened, form);
  const [tried, setTried] = useState(false);
  const stored = useStore(reminderSwitches(session), ({ on }) =>
    on.includes(opened.id),
  );
  const remind = form.remind ?? stored;

  const { data, error } = matchFormSchema.safeParse(form);
  const lateMinutes =
    match?.lateMinutes ??
    (data ? inheritedDelay(matches, data.startTime, now) : 0);
  return {
    ...unsaved,
    form,
    change: (fields) => setForm((before) => ({ ...before, ...fields })),
    errors: fieldErrors(tried ? error : undefined),
    restored: opened.restored,
    times: data && { ...data, lateMinutes },
    remind,
    async save() {
      setTried(true);
      if (!data) return;
      await session.engine.save(
        "scheduled-matches",
        opened.id,
        {
          ...data,
          queueTime: data.queueTime ?? null,
          ...(!match && { lateMinutes }),
        },
        opened.seen,
      );
      if (remind !== stored) await switchReminder(session, opened.id, remind);
      unsaved.leave();
    },
  };
}
