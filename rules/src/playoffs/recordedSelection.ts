import { findCompetition } from "../competition";
import type {
  Competition,
  HeldRecords,
  PickStatus,
  RecordedStep,
} from "../records";
import { allianceCount } from "./formats";
import {
  selectionBoard,
  type SelectionBoard,
  type SelectionSetUp,
  type SelectionStep,
} from "./selection";

// Each step names its turn and, if it forms an alliance, its lead. So two phones that record the same
// pick store one step, and results that arrive later move only the leads that are still to come.

type Recorded = Partial<
  Pick<Competition, "selectionSteps" | "allianceCount" | "alliances" | "tier">
>;

/** A competition's alliance selection, as far as it has come. */
export type RecordedSelection = SelectionBoard & {
  setUp: SelectionSetUp & { count: number };
  /** The stored steps that count, in order. */
  steps: RecordedStep[];
  /** Those of them that are a team's answer. */
  answers: SelectionStep[];
  /** How many teams have accepted. */
  picksMade: number;
};

/** A turn has one lead and one pick, so the later word on either replaces the earlier. */
function keyOf({ type, team, turn }: RecordedStep): string {
  return `${type}-${type === "accept" || type === "lead" ? turn : team}`;
}

const leadOf = ({ type, team, lead }: RecordedStep): number | undefined =>
  type === "lead" ? team : lead;

const teamsOf = ({ team, lead }: RecordedStep): number[] =>
  lead ? [lead, team] : [team];

function storedSteps({ selectionSteps = {} }: Recorded): RecordedStep[] {
  const endsTurn = ({ type }: RecordedStep): number =>
    Number(type === "accept");
  return Object.values(selectionSteps).sort(
    (a, b) =>
      a.turn - b.turn ||
      endsTurn(a) - endsTurn(b) ||
      a.place - b.place ||
      (keyOf(a) < keyOf(b) ? -1 : 1),
  );
}

export function hasSelectionSteps(competition: Recorded): boolean {
  return Object.keys(competition.selectionSteps ?? {}).length > 0;
}

/** One phone says that the team declined or is absent, and another that it is in an alliance. */
function isDisproved(step: RecordedStep, all: RecordedStep[]): boolean {
  return all.some(
    (other) =>
      other.type === "accept" &&
      (step.type === "decline"
        ? other.team === step.team
        : step.type === "absent" && teamsOf(other).includes(step.team)),
  );
}

function replay(
  { order, ...rest }: RecordedSelection["setUp"],
  steps: RecordedStep[],
): RecordedSelection {
  const leadByTurn = new Map<number, number>();
  for (const step of steps) {
    const lead = leadOf(step);
    if (lead && step.turn < rest.count) leadByTurn.set(step.turn, lead);
  }
  const setUp = {
    ...rest,
    order: [...new Set([...leadByTurn.values(), ...order])],
  };
  const answers = steps.flatMap(({ type, team }) =>
    type === "lead" ? [] : { type, team },
  );
  const picksMade = answers.filter(({ type }) => type === "accept").length;
  return {
    ...selectionBoard(setUp, answers),
    setUp,
    steps,
    answers,
    picksMade,
  };
}

/** The marks that the stored steps and alliances give by themselves, without the standings. */
export function recordedMarks(competition: Recorded): Map<number, PickStatus> {
  const steps = storedSteps(competition);
  const marks = new Map<number, PickStatus>();
  for (const { type, team } of steps)
    if (type === "decline") marks.set(team, "declined");
    else if (type === "absent") marks.set(team, "unavailable");
  const formed =
    steps.length > 0
      ? steps.filter(({ lead }) => lead).map(teamsOf)
      : (competition.alliances ?? []);
  for (const teams of formed)
    for (const [place, team] of teams.entries())
      if (place > 0) marks.set(team, "picked");
      else if (!marks.has(team)) marks.set(team, "unavailable");
  return marks;
}

/**
 * The board of a competition whose teams rank in `order`. Where two phones' steps contradict each
 * other, it stops at that turn. The later steps count again once the turn has been recorded anew.
 */
export function recordedSelection(
  competition: Recorded,
  order: readonly number[],
): RecordedSelection {
  const stored = storedSteps(competition);
  const teams = [...new Set([...order, ...stored.flatMap(teamsOf)])];
  const count =
    competition.allianceCount ??
    (Math.max(0, ...stored.map((step) => step.allianceCount)) ||
      allianceCount(teams.length));
  const setUp = { order: teams, count, tier: competition.tier };
  let selection = replay(setUp, []);

  const { alliances = [] } = competition;
  if (stored.length === 0 && alliances.length > 0) {
    const marks = recordedMarks(competition);
    return { ...selection, alliances, marks, turn: undefined, invitable: [] };
  }
  for (const step of stored) {
    if (step.turn > selection.picksMade) break;
    if (isDisproved(step, stored)) continue;
    const next = replay(setUp, [...selection.steps, step]);
    const lead = step.turn < count ? leadOf(step) : undefined;
    const canLead = !lead || next.alliances[step.turn]?.[0] === lead;
    if (canLead && next.refused.size === 0) selection = next;
  }
  return selection;
}

/** The alliances that go into the playoffs: none until selection is over. */
export function finalAlliances({
  turn,
  alliances,
}: SelectionBoard): number[][] {
  return turn || alliances.every((teams) => teams.length < 2) ? [] : alliances;
}

/** `units` are laid over the record as it is when the edit is stored, so a teammate's steps stay. */
type SelectionEdit = {
  name: "competitions";
  id: string;
  change: Pick<Competition, "alliances">;
  units: Record<string, RecordedStep | null>;
};

type Competitions = HeldRecords["competitions"];

/** A step may be stored on any competition that was merged into this one, and is dropped from each. */
function stepEdits(
  held: Competitions,
  competition: Competition,
  dropped: RecordedStep[],
  added: RecordedStep[] = [],
): SelectionEdit[] {
  const unitOf = (step: RecordedStep): string =>
    `selectionSteps.${keyOf(step)}`;
  return [...held.keys()]
    .filter((id) => findCompetition(held, id)?.id === competition.id)
    .map((id) => ({
      name: "competitions",
      id,
      change: { alliances: [] },
      units: Object.fromEntries([
        ...dropped.map((step) => [unitOf(step), null]),
        ...added.map((step) => [
          unitOf(step),
          id === competition.id ? step : null,
        ]),
      ]),
    }));
}

/** Records what a team did in the turn that `selection` is at. */
export function addStepEdits(
  held: Competitions,
  competition: Competition,
  { steps, picksMade, turn, setUp }: RecordedSelection,
  { type, team }: Pick<RecordedStep, "type" | "team">,
): SelectionEdit[] {
  const counting = new Set(steps.map(keyOf));
  const contradicted = storedSteps(competition).filter(
    (step) => step.team === team && !counting.has(keyOf(step)),
  );
  return stepEdits(held, competition, contradicted, [
    {
      type,
      team,
      turn: picksMade,
      place: steps.length,
      ...(type === "accept" && { lead: turn?.lead }),
      allianceCount: setUp.count,
    },
  ]);
}

/** Takes back the last step that counts. */
export function undoStepEdits(
  held: Competitions,
  competition: Competition,
  { steps }: RecordedSelection,
): SelectionEdit[] {
  return stepEdits(held, competition, steps.slice(-1));
}

/** Empties the board. With `alliances`, they take its place. */
export function clearSelectionEdits(
  held: Competitions,
  competition: Competition,
  alliances: number[][] = [],
): SelectionEdit[] {
  return stepEdits(held, competition, storedSteps(competition)).map((edit) =>
    edit.id === competition.id ? { ...edit, change: { alliances } } : edit,
  );
}
