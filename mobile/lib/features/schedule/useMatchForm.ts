import type { ScheduledMatch } from "@toolbox/rules/records";
import {
  inheritedDelay,
  matchFormSchema,
  MINUTE,
  type MatchForm,
} from "@toolbox/rules/schedule";
import { useStore } from "zustand";
import { showToast } from "../../components/Toast";
import { messageOf } from "../../components/useAction";
import type { Draft, DraftKind } from "../../editing/types";
import { useDraft } from "../../editing/useDraft";
import { useDraftForm, type DraftForm } from "../../editing/useDraftForm";
import { useCompetition } from "../../workspace/competition";
import { useRecord, useRecords, useWorkspace } from "../../workspace/hooks";
import { reminderSwitches, switchReminder } from "./reminderState";

/** `reminder` is unset until its switch is touched. */
type MatchValues = MatchForm & { reminder?: boolean };

const matchKind: DraftKind<"scheduled-matches", MatchValues> = {
  name: "scheduled-matches",
  blank: {
    eventName: "",
    level: "qualification",
    matchNumber: "",
    alliance: "red",
    partners: "",
    opponents: "",
    startTime: 0,
  },
  valuesOf: (match) => ({
    ...match,
    matchNumber: String(match.matchNumber),
    partners: match.partners.join(", "),
    opponents: match.opponents.join(", "),
    startTime: Date.parse(match.startTime),
    queueTime:
      match.queueTime === undefined ? undefined : Date.parse(match.queueTime),
  }),
};

export const labels = {
  eventName: "Event",
  matchNumber: "Match number",
  partners: "Partners",
  opponents: "Opponents",
  startTime: "Start time",
  queueTime: "Queue time",
};

const timeStep = 5 * MINUTE;

type State = {
  draft: Draft<"scheduled-matches", MatchValues>;
  form: DraftForm<MatchValues>;
  /** The form's times with the delay that they will have, once they are valid. */
  times:
    Pick<ScheduledMatch, "startTime" | "queueTime" | "lateMinutes"> | undefined;
  remind: boolean;
};

export function useMatchForm(
  id: string,
  now: number,
  onSaved: () => void,
): State {
  const session = useWorkspace();
  const matches = useRecords("scheduled-matches");
  const match = useRecord("scheduled-matches", id);
  const eventName = useCompetition()?.name ?? matches.at(-1)?.eventName ?? "";
  const draft = useDraft(matchKind, id, () => ({
    eventName,
    startTime: Math.ceil(now / timeStep) * timeStep + 30 * MINUTE,
  }));
  const wasOn = useStore(reminderSwitches(session), ({ on }) =>
    on.includes(id),
  );
  const delayAt = (startTime: string): number =>
    match?.lateMinutes ?? inheritedDelay(matches, startTime, now);

  const form = useDraftForm(draft, {
    schema: matchFormSchema,
    labels,
    async onSave(fields) {
      const { reminder = wasOn } = draft.read().values;
      const saved = await draft.save({
        ...fields,
        lateMinutes: delayAt(fields.startTime),
      });
      // The match is saved by now, so a failure here must not invite a second Save.
      if (reminder !== wasOn)
        await switchReminder(session, saved.id, reminder).catch((error) =>
          showToast(messageOf(error)),
        );
      onSaved();
    },
  });
  const { data } = matchFormSchema.safeParse(form.values);
  return {
    draft,
    form,
    times: data && { ...data, lateMinutes: delayAt(data.startTime) },
    remind: form.values.reminder ?? wasOn,
  };
}
