import {
  currentCompetition,
  earlierCompetitions,
  findMatch,
  recordsAt,
  type Contents,
} from "@toolbox/rules/competition";
import type { Sliced } from "@toolbox/rules/rating";
import type { Competition } from "@toolbox/rules/records";
import { useEffect } from "react";
import { sharedContents } from "../../workspace/competition";
import { useWorkspace } from "../../workspace/hooks";
import { launchNotes, type LaunchNotes } from "../../workspace/launchNotes";
import { carryingOver } from "./carriedOver";
import { leagueMeetsOf } from "./leagueMeets";
import { useKeptUp, type AllRead } from "./useKeptUp";

/** Over twice a Championship division. They are read in one go, and a resumed match waits for them. */
const mostListed = 2500;

const noNotes = {
  competitionId: undefined,
  ids: undefined,
  carriedOver: undefined,
};

function* notesOn({ session, season, records }: AllRead): Sliced<LaunchNotes> {
  const { competitions } = records;
  const here = currentCompetition(competitions, season.id);
  if (!here) return noNotes;

  function* contentsOfEach(list: Competition[]): Generator<Contents> {
    for (const { id } of list) yield sharedContents(session, records, id);
  }
  const idsAt = (
    places: Competition[],
    name: Parameters<typeof recordsAt>[1],
  ): string[] =>
    places
      .flatMap(({ id, seasonId }) =>
        recordsAt(records, name, { seasonId, competitionId: id }),
      )
      .map(({ id }) => id);
  const ranked = [here, ...leagueMeetsOf(competitions, here)];
  const { pits } = sharedContents(session, records, here.id);
  const ids = {
    competitions: [...competitions.keys()],
    "scheduled-matches": [...records["scheduled-matches"].keys()],
    matches: idsAt(ranked, "matches"),
    "score-sheets": idsAt(ranked, "score-sheets"),
    "match-scouts": idsAt([here], "match-scouts"),
    picks: idsAt([here], "picks"),
    plans: [...records.plans.values()]
      .filter(
        ({ matchId }) => findMatch(records, matchId)?.competitionId === here.id,
      )
      .map(({ id }) => id),
    "team-scouts": pits.map(({ id }) => id),
  };
  return {
    competitionId: here.id,
    ids: Object.values(ids).flat().length <= mostListed ? ids : undefined,
    carriedOver: yield* carryingOver(
      season,
      contentsOfEach(earlierCompetitions(competitions, here)),
    ),
  };
}

/** Keeps the launch notes in step with the records, between taps. */
export function LaunchNotesKeeper(): null {
  const { owner } = useWorkspace();
  const latest = useKeptUp(notesOn, noNotes);
  useEffect(() => {
    const notes = launchNotes(owner);
    // A part that is as before keeps its identity, so that no rating is worked out again.
    const changed = Object.entries(latest ?? {}).filter(
      ([part, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(notes.getState()[part as keyof LaunchNotes]),
    );
    if (changed.length > 0) void notes.update(Object.fromEntries(changed));
  }, [owner, latest]);
  return null;
}
