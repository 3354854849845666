import type { PickStatus } from "../records";
import type { Tier } from "../season";
import { allianceCount } from "./formats";

export type SelectionSetUp = {
  /** The teams by rank. Keep it fixed once selection starts, or the steps change their meaning. */
  order: readonly number[];
  /** How many alliances. It follows from the number of teams unless given. */
  count?: number;
  /** The Championship has a second round, in reverse order. */
  tier?: Tier;
};

export const selectionStepTypes = ["accept", "decline", "absent"] as const;

/** A team's answer to the alliance whose turn it is, or the news that it isn't there. */
export type SelectionStep = {
  type: (typeof selectionStepTypes)[number];
  team: number;
};

export type SelectionBoard = {
  /** From the first seed, lead first. A lead whose turn hasn't come may still move up or be picked. */
  alliances: number[][];
  /** Absent once selection is over. */
  turn?: { seed: number; lead: number; round: number };
  /** The teams that the alliance whose turn it is may invite, by rank. */
  invitable: number[];
  /** Every team's mark. One that is absent, or leads an alliance whose turn has come, is unavailable. */
  marks: Map<number, PickStatus>;
  /** The steps that the rules didn't allow, by index, each with the reason. They changed nothing. */
  refused: Map<number, string>;
};

type Selection = {
  count: number;
  /** The seed that invites at each turn. */
  turns: number[];
  turnsTaken: number;
  /** The alliances whose first turn has come. */
  formed: number[][];
  /** By rank, the teams that are present and in none of those. */
  free: number[];
  answers: Map<number, SelectionStep["type"]>;
};

function invitable({ count, formed, free, answers }: Selection): number[] {
  // Each alliance still to be formed needs a lead.
  if (free.length <= count - formed.length) return [];
  return free.filter((team) => answers.get(team) !== "decline");
}

/** Gives the alliance whose turn it is its lead, and passes over each that has nobody to invite. */
function openTurn(selection: Selection): void {
  const { turns, formed, free, count } = selection;
  for (; selection.turnsTaken < turns.length; selection.turnsTaken++) {
    const needsLead =
      formed.length === selection.turnsTaken && formed.length < count;
    if (needsLead && free.length > 0) formed.push(free.splice(0, 1));
    if (invitable(selection).length > 0) return;
  }
}

function refusalOf(
  selection: Selection,
  { type, team }: SelectionStep,
): string | undefined {
  const answer = selection.answers.get(team);
  if (selection.turnsTaken === selection.turns.length)
    return "Selection is over.";
  if (answer === "absent") return `${team} is absent.`;
  if (selection.formed.some((teams) => teams.includes(team)))
    return `${team} is already in an alliance.`;
  if (!selection.free.includes(team))
    return `${team} is not at this competition.`;
  if (type === "absent" || answer !== "decline") return undefined;
  return `${team} declined, so it can't be invited again.`;
}

function take(selection: Selection, step: SelectionStep): string | undefined {
  const { formed, free, turns, turnsTaken } = selection;
  const inviting = formed[(turns[turnsTaken] ?? 0) - 1];
  const isAbsentLead =
    step.type === "absent" &&
    turnsTaken < selection.count &&
    inviting?.[0] === step.team;
  const refusal = isAbsentLead ? undefined : refusalOf(selection, step);
  if (refusal) return refusal;

  selection.answers.set(step.team, step.type);
  if (isAbsentLead) formed.pop();
  else if (step.type !== "decline") free.splice(free.indexOf(step.team), 1);
  if (step.type === "accept") {
    inviting?.push(step.team);
    selection.turnsTaken += 1;
  }
  openTurn(selection);
  return undefined;
}

function markOf({ answers, free }: Selection, team: number): PickStatus {
  if (answers.get(team) === "accept") return "picked";
  if (answers.get(team) === "decline") return "declined";
  return free.includes(team) ? "none" : "unavailable";
}

/** The board after these steps. To undo one, leave it out. */
export function selectionBoard(
  { order, count: given, tier }: SelectionSetUp,
  steps: readonly SelectionStep[] = [],
): SelectionBoard {
  const free = [...new Set(order)];
  const count = given ?? allianceCount(free.length);
  const seeds = Array.from({ length: count }, (_, index) => index + 1);
  const turns =
    tier === "championship" ? [...seeds, ...[...seeds].reverse()] : seeds;
  const formed: number[][] = [];
  const selection: Selection = {
    count,
    turns,
    turnsTaken: 0,
    formed,
    free,
    answers: new Map(),
  };
  openTurn(selection);

  const refused = new Map<number, string>();
  for (const [index, step] of steps.entries()) {
    const refusal = take(selection, step);
    if (refusal) refused.set(index, refusal);
  }

  const seed = turns[selection.turnsTaken];
  const lead = seed && formed[seed - 1]?.[0];
  const round = selection.turnsTaken < count ? 1 : 2;
  const comingLeads = free.slice(0, count - formed.length);
  return {
    alliances: [...formed, ...comingLeads.map((team) => [team])],
    turn: seed && lead ? { seed, lead, round } : undefined,
    invitable: lead ? invitable(selection) : [],
    marks: new Map(order.map((team) => [team, markOf(selection, team)])),
    refused,
  };
}

/** Why the rules don't allow `next` after `steps`, if they don't. */
export function selectionRefusal(
  setUp: SelectionSetUp,
  steps: readonly SelectionStep[],
  next: SelectionStep,
): string | undefined {
  return selectionBoard(setUp, [...steps, next]).refused.get(steps.length);
}
