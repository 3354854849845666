import {
  matchesToDelay,
  matchFormSchema,
  MINUTE,
  sameEvent,
  scheduleQuestions,
  venueDay,
  type MatchForm,
  type OurMatch,
} from "@toolbox/rules/schedule";
import { useState } from "react";
import type { z } from "zod";
import { useStore } from "zustand";
import { showToast } from "../../components/Toast";
import { messageOf } from "../../components/useAction";
import type { Draft, DraftKind } from "../../editing/types";
import { useDraft } from "../../editing/useDraft";
import { useDraftForm, type DraftForm } from "../../editing/useDraftForm";
import { useCompetition } from "../../workspace/competition";
import { useRecord, useWorkspace } from "../../workspace/hooks";
import {
  isSwitchedOn,
  reminderSwitches,
  switchReminder,
} from "./reminderState";
import { useSchedule } from "./schedule";
import { timeLabels } from "./ui/TimeFields";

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
  ...timeLabels,
};

const timeStep = 5 * MINUTE;

/** A round time about half an hour away. */
export function suggestedStart(now: number): number {
  return Math.ceil(now / timeStep) * timeStep + 30 * MINUTE;
}

type State = {
  draft: Draft<"scheduled-matches", MatchValues>;
  form: DraftForm<MatchValues>;
  /** The form's times with the delay that they will have, once they are valid. */
  times: Pick<OurMatch, "start" | "queue" | "lateMinutes"> | undefined;
  remind: boolean;
  /** The line-up has this match too, and gives its teams. */
  isListed: boolean;
  /** What looks wrong, once Save was tapped, and the two answers to it. */
  question: { text: string; save(): Promise<void>; close(): void } | undefined;
};

export function useMatchForm(
  id: string,
  now: number,
  onSaved: () => void,
): State {
  const session = useWorkspace();
  const schedule = useSchedule();
  const row = schedule.find((match) => match.id === id);
  const stored = useRecord("scheduled-matches", id);
  const eventName = useCompetition()?.name ?? schedule.at(-1)?.eventName ?? "";
  const draft = useDraft(matchKind, id, () => ({
    eventName,
    startTime: suggestedStart(now),
  }));
  const wasOn = useStore(reminderSwitches(session), (switches) =>
    isSwitchedOn(switches, row ?? { id }),
  );
  const [question, setQuestion] = useState<State["question"]>();

  type Fields = z.output<typeof matchFormSchema>;
  /** A match takes the delay of its day, so one that moves to another day leaves it behind. */
  const delayOf = (fields: Fields): number =>
    [row ?? [], matchesToDelay(schedule, now)]
      .flat()
      .find(
        (other) =>
          other.day ===
            venueDay(fields.startTime, other.competition?.timeZone) &&
          (other === row ||
            !other.competition ||
            sameEvent(other.eventName, fields.eventName)),
      )?.lateMinutes ?? 0;

  async function save(fields: Fields): Promise<void> {
    const { reminder = wasOn } = draft.read().values;
    const saved = await draft.save({
      ...fields,
      lateMinutes: delayOf(fields),
      // With another start, it is to come again.
      ...(stored?.doneAt &&
        stored.startTime !== fields.startTime && { doneAt: null }),
    });
    // The match is saved by now, so a failure here must not invite a second Save.
    if (reminder !== wasOn)
      await switchReminder(session, saved.id, reminder).catch((error) =>
        showToast(messageOf(error)),
      );
    onSaved();
  }

  const form = useDraftForm(draft, {
    schema: matchFormSchema,
    labels,
    async onSave(fields) {
      const { teamNumber } = session.workspace;
      const text = scheduleQuestions(
        { ...fields, id },
        schedule,
        teamNumber,
      ).join(" ");
      if (text)
        setQuestion({
          text,
          save: () => save(fields),
          close: () => setQuestion(undefined),
        });
      else await save(fields);
    },
  });
  const { startTime, queueTime } = form.values;
  const { data } = matchFormSchema.safeParse(form.values);
  const lateMinutes = data ? delayOf(data) : 0;
  return {
    draft,
    form,
    times: data && {
      start: startTime + lateMinutes * MINUTE,
      queue: queueTime && queueTime + lateMinutes * MINUTE,
      lateMinutes,
    },
    remind: form.values.reminder ?? wasOn,
    isListed: row?.listed !== undefined,
    question,
  };
}
