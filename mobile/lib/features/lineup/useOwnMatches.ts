import {
  firstDayOf,
  ownMatches,
  scheduleIdOf,
  type OwnMatch,
} from "@toolbox/rules/lineup";
import {
  matchLabel,
  type Competition,
  type ScheduledMatch,
} from "@toolbox/rules/records";
import { retimed } from "@toolbox/rules/schedule";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useRecords, useWorkspace } from "../../workspace/hooks";

const SAME_DAY_MS = 12 * 3_600_000;

const dayOf = (time: Date): string => lightFormat(time, "yyyy-MM-dd");
const cameFrom = ({ id }: Competition, match: ScheduledMatch): boolean =>
  match.id === scheduleIdOf(id, match);

type OwnMatches = {
  own: OwnMatch[];
  /** Where times without a date start: the day chosen, or else the one that the schedule has, or else today. */
  day: Date;
  setDay(day: Date): void;
  /** Brings the schedule into line with the line-up. Resolves to the matches that it removed. */
  schedule(): Promise<ScheduledMatch[]>;
};

/** The team's matches in a competition's line-up, and their way into the Match schedule. */
export function useOwnMatches(competition: Competition): OwnMatches {
  const { engine, workspace } = useWorkspace();
  const competitions = useRecords("competitions");
  const scheduled = useRecords("scheduled-matches").filter(
    ({ seasonId }) => seasonId === competition.seasonId,
  );
  const added = scheduled.filter((match) => cameFrom(competition, match));
  const [today] = useState(() => dayOf(new Date()));
  const [chosenDay, setChosenDay] = useState<string>();
  const day =
    chosenDay ??
    firstDayOf(
      competition.lineup,
      added.map((match) => ({
        ...match,
        day: dayOf(parseISO(match.startTime)),
      })),
    ) ??
    today;
  const own = ownMatches(competition, workspace.teamNumber, day);

  /** A match that someone already typed into the schedule is updated, not added again. */
  function twinOf(
    { fields }: OwnMatch,
    startTime: string,
  ): ScheduledMatch | undefined {
    return scheduled.find((match) => {
      if (matchLabel(match) !== matchLabel(fields)) return false;
      const apart = Math.abs(
        Date.parse(match.startTime) - Date.parse(startTime),
      );
      // Two meets on one day each have a match of this number.
      if (competitions.some((other) => cameFrom(other, match)))
        return apart === 0;
      return match.eventName === fields.eventName || apart < SAME_DAY_MS;
    });
  }

  async function schedule(): Promise<ScheduledMatch[]> {
    for (const match of own) {
      if (!match.startsAt) continue;
      const startTime = parseISO(match.startsAt).toISOString();
      const there =
        added.find(({ id }) => id === match.id) ?? twinOf(match, startTime);
      await engine.save("scheduled-matches", there?.id ?? match.id, {
        ...match.fields,
        ...(there ? retimed(there, startTime) : { startTime }),
      });
    }
    // When a line-up is drawn again, what was added from the old one would ring for another team's
    // match, or for one past the new end. A line-up of later matches alone says nothing of earlier ones.
    const stale = added.filter(
      (match) =>
        competition.lineup.some(
          ({ level, number }) =>
            level === match.level && number <= match.matchNumber,
        ) && !own.some(({ id }) => id === match.id),
    );
    for (const { id } of stale) await engine.remove("scheduled-matches", id);
    return stale;
  }

  return {
    own,
    day: parseISO(day),
    setDay: (chosen) => setChosenDay(dayOf(chosen)),
    schedule,
  };
}
