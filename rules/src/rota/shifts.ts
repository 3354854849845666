import { stations } from "../lineup";
import type { CrewMember, Match } from "../records";
import { stationOfScout } from "./job";

/** In matches. With these two, a crew of five covers all four robots. */
export const longestShift = 8;
export const shortestBreak = 2;
/** A gap of this many minutes between two matches, such as lunch, is everybody's break. */
const pauseMinutes = 30;

type Worker = CrewMember & {
  /** Matches spent scouting or driving: in all, and since the last break. */
  worked: number;
  inARow: number;
};

function followsPause(match: Match, before: Match | undefined): boolean {
  const startOf = ({ date = "2000-01-01", time }: Match): number =>
    time ? Date.parse(`${date}T${time}Z`) : NaN;
  return !!before && startOf(match) - startOf(before) >= pauseMinutes * 60_000;
}

/** People change over between turns. A turn is as long as the shortest break, or ends at a pause. */
function turnsOf(matches: readonly Match[]): Match[][] {
  const turns: Match[][] = [];
  for (const match of matches) {
    const turn = turns.at(-1);
    if (
      turn &&
      turn.length < shortestBreak &&
      !followsPause(match, turn.at(-1))
    )
      turn.push(match);
    else turns.push([match]);
  }
  return turns;
}

function turnsLeft({ inARow }: Worker): number {
  return Math.max(0, Math.floor((longestShift - inARow) / shortestBreak));
}

/** The scouts whose break starts now. Some go early, so that breaks don't all fall together. */
function dueForBreak(scouts: readonly Worker[]): Worker[] {
  const spare = Math.max(1, scouts.length - stations.length);
  const queue = [...scouts].sort(
    (a, b) => b.inARow - a.inARow || b.worked - a.worked,
  );
  const overdue = queue.map((one, ahead) => ahead + 1 - spare * turnsLeft(one));
  return queue.slice(0, Math.max(0, ...overdue));
}

/**
 * Who scouts in each match from index `from` on, given the rota before it. Whoever has worked least
 * goes on duty, and of two who are level, the one who is there already.
 */
export function planShifts(
  matches: readonly Match[],
  from: number,
  crew: readonly CrewMember[],
  driving: ReadonlySet<Match>,
): Map<Match, string[]> {
  const workers = crew.map((member): Worker => ({
    ...member,
    worked: 0,
    inARow: 0,
  }));
  function play(match: Match, scouts: readonly Worker[]): void {
    const next = matches[matches.indexOf(match) + 1];
    const pauses = next && followsPause(next, match);
    for (const one of workers) {
      const works = scouts.includes(one) || (one.drives && driving.has(match));
      if (works) one.worked++;
      one.inARow = works && !pauses ? one.inARow + 1 : 0;
    }
  }

  for (const match of matches.slice(0, from))
    play(
      match,
      workers.filter(({ name }) => stationOfScout(match, name)),
    );
  // Someone who comes late makes up for one shift at most.
  const most = Math.max(0, ...workers.map(({ worked }) => worked));
  for (const one of workers)
    one.worked = Math.max(one.worked, most - longestShift);

  const duty = new Map<Match, string[]>();
  for (const turn of turnsOf(matches.slice(from))) {
    const resting = dueForBreak(workers.filter(({ drives }) => !drives));
    const isOurTurn = turn.some((match) => driving.has(match));
    const onDuty = workers
      .filter((one) =>
        one.drives ? !isOurTurn && turnsLeft(one) > 0 : !resting.includes(one),
      )
      .sort((a, b) => a.worked - b.worked || b.inARow - a.inARow)
      .slice(0, stations.length);
    for (const match of turn) {
      duty.set(
        match,
        onDuty.map(({ name }) => name),
      );
      play(match, onDuty);
    }
  }
  return duty;
}
