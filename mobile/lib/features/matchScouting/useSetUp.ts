import {
  nextToScout,
  robotsToWatch,
  type RobotToWatch,
  type Scout,
  type Watched,
} from "@toolbox/rules/assignment";
import {
  findLineupMatch,
  matchRefOf,
  type MatchRef,
} from "@toolbox/rules/lineup";
import { sameValue } from "@toolbox/rules/merge";
import { compareMatches } from "@toolbox/rules/records";
import { parseWholeNumber } from "@toolbox/rules/typed";
import { useState } from "react";
import { useStore } from "zustand";
import { useDraft, useDraftState } from "../../editing/useDraft";
import { useCompetition } from "../../workspace/competition";
import { useIsRead, useSyncState, useWorkspace } from "../../workspace/hooks";
import { useFiguresOf } from "../figures";
import type { OpenMatch } from "../matches";
import {
  entryKind,
  formOf,
  typedMatch,
  type EntryDraft,
  type EntryValues,
} from "./form";
import { useScoutSettings } from "./scoutSettings";
import { useIsCutOff } from "./useIsCutOff";

export type SetUpState = {
  draft: EntryDraft;
  /** What the scout typed or, until they type, what comes next. */
  form: EntryValues;
  isTyped: boolean;
  /** Why this robot is worth watching, if the line-up has it. */
  reason?: string;
  /** The rota's words, when the form is the scout's job on it. */
  job?: string;
  /** Whether the line-up has the match that comes next. */
  isNextListed: boolean;
  change(change: Partial<EntryValues>): void;
  /** Replaces the form with a team in a match of any competition. NaN takes the suggested team. */
  startOver(match: OpenMatch, team: number): void;
  /** It also changes the robot of a match that is waiting for its start. */
  keepTo(station: Watched | undefined): void;
};

/** Until the entries have been read, a match that is over would look as if it were next. */
export function useCanSetUp(): boolean {
  const hasSettings = useStore(useScoutSettings(), ({ loaded }) => loaded);
  const isRead = useIsRead(useCompetition()?.id);
  const failed = useSyncState(({ readFailure }) => readFailure !== undefined);
  return hasSettings && (isRead || failed);
}

/** Whether the competition has moved on since this was typed, and left its match behind. */
function hasGoneBy(
  typed: EntryValues,
  next: NonNullable<EntryValues["nextThen"]>,
): boolean {
  const { nextThen = next } = typed;
  return (
    nextThen.competitionId !== next.competitionId ||
    (compareMatches(nextThen, next) !== 0 &&
      compareMatches(typedMatch(typed), next) < 0)
  );
}

function firstOf([robot]: RobotToWatch[]): Partial<EntryValues> {
  return robot
    ? { teamNumber: String(robot.team), alliance: robot.alliance }
    : { teamNumber: "" };
}

/** The match and robot to scout. With `inUse`, what is typed stays on screen whatever entries arrive. */
export function useSetUp({ inUse }: { inUse: boolean }): SetUpState {
  const {
    user,
    workspace: { teamNumber: ourTeam },
  } = useWorkspace();
  const draft = useDraft(entryKind);
  const values = useDraftState(draft, (state) => state.values);
  const settings = useScoutSettings();
  const competition = useCompetition();
  const scout: Scout = {
    id: user.id,
    name: user.displayName,
    leads: competition?.createdBy === user.id,
    keeps: useStore(settings, ({ station }) => station),
    isCutOff: useIsCutOff(),
  };

  const here = useFiguresOf(competition?.id);
  const { entries } = here.contents;
  const { match, job } = nextToScout({ matches: here.matches, entries }, scout);
  const next = { ...match, competitionId: competition?.id };
  const [dropped] = useState(() => hasGoneBy(values, next) && values);
  const isTyped =
    values.step === "setup" &&
    !(inUse ? sameValue(values, dropped) : hasGoneBy(values, next));

  const isBegun = values.step === "live";
  const competitionId =
    ((isTyped || isBegun) && values.competitionId) || competition?.id;
  const figures = useFiguresOf(competitionId);
  function robotsIn(
    ref: MatchRef,
    watcher = scout,
    at = figures,
  ): RobotToWatch[] {
    const listed = findLineupMatch(at.matches, ref);
    if (!listed) return [];
    const input = { ...at.input, ratings: at.ratings, ourTeam };
    return robotsToWatch(input, listed, watcher);
  }
  const robots = robotsIn(isTyped ? typedMatch(values) : next);
  const form = isTyped
    ? { ...values, competitionId, nextThen: next }
    : { ...formOf(next), ...firstOf(robots), nextThen: next };
  const robot = robots.find(
    ({ team }) => team === parseWholeNumber(form.teamNumber),
  );

  function change(changed: Partial<EntryValues>): void {
    const after = { ...form, ...changed };
    const ref = typedMatch(after);
    // A team that came with one match does not go along to another.
    const leavesTeam =
      (robot || !form.teamNumber) &&
      changed.teamNumber === undefined &&
      compareMatches(ref, typedMatch(form)) !== 0;
    if (!isTyped) draft.discard();
    draft.edit({
      ...after,
      ...(leavesTeam && firstOf(robotsIn(ref))),
      step: "setup",
      // It follows the team's competition, unless it was opened for another.
      competitionId:
        after.competitionId === competition?.id
          ? undefined
          : after.competitionId,
    });
  }

  return {
    draft,
    form,
    isTyped,
    reason: robot?.reason,
    job: isTyped ? undefined : job,
    isNextListed: Boolean(findLineupMatch(here.matches, next)?.red.length),
    change,
    startOver(open, team) {
      const ref = matchRefOf(open.match);
      const all = robotsIn(ref, scout, open.figures);
      draft.discard();
      draft.edit({
        ...formOf({ ...ref, competitionId: open.match.competitionId }),
        ...firstOf(team ? all.filter((one) => one.team === team) : all),
        ...(team > 0 && { teamNumber: String(team) }),
        step: "setup",
        nextThen: next,
      });
    },
    keepTo(station) {
      void settings.update({ station });
      const kept = robotsIn(typedMatch(isBegun ? values : form), {
        ...scout,
        keeps: station,
      });
      if (kept.length === 0) return;
      if (isTyped) change(firstOf(kept));
      else if (isBegun && values.alliance !== station?.alliance)
        draft.edit(firstOf(kept));
    },
  };
}
