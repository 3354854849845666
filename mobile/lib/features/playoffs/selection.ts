import {
  finalAlliances,
  recordedSelection,
  type RecordedSelection,
} from "@toolbox/rules/playoffs";
import type { Competition, PickStatus } from "@toolbox/rules/records";
import type { Standing } from "@toolbox/rules/standings";
import { weakMapMemoize } from "reselect";
import type { Figures } from "../figures";

export type Selection = RecordedSelection & {
  /** The playoffs' alliances. Empty until selection is over. */
  final: number[][];
  /** False for a team that only its number would make a lead. */
  isKnownLead(team: number): boolean;
  /** The alliance whose turn it is. Empty while its lead isn't known. */
  inviting: number[];
};

const rankedTeams = weakMapMemoize(
  (standings: Standing[], posted: readonly number[] = []) =>
    new Set([
      ...posted,
      ...standings.flatMap(({ team, rankingPoints }) =>
        rankingPoints === undefined ? [] : team,
      ),
    ]),
);

const sharedSelection = weakMapMemoize(
  (
    competition: Competition | undefined,
    standings: Standing[],
    ranked: Set<number>,
  ): Selection => {
    // With no line-up, the posted order can name teams that the standings don't know.
    const selection = recordedSelection(competition ?? {}, [
      ...ranked,
      ...standings.map(({ team }) => team),
    ]);
    const { turn, steps } = selection;
    const isKnownLead = (team: number): boolean =>
      ranked.has(team) ||
      steps.some((step) => step.type === "lead" && step.team === team);
    const hasLead = turn && (turn.round > 1 || isKnownLead(turn.lead));
    const inviting = (hasLead && selection.alliances[turn.seed - 1]) || [];
    const marks = new Map(selection.marks);
    // Until selection has begun, the top team is a team like any other.
    if (
      turn &&
      (!hasLead || steps.length === 0) &&
      marks.get(turn.lead) === "unavailable"
    )
      marks.delete(turn.lead);
    const final = finalAlliances(selection);
    return { ...selection, marks, isKnownLead, inviting, final };
  },
);

const rankedOf = (figures: Figures): Set<number> =>
  rankedTeams(figures.standings, figures.standingsOptions.postedOrder);

export function selectionOf(figures: Figures): Selection {
  const { contents, standings } = figures;
  return sharedSelection(contents.competition, standings, rankedOf(figures));
}

/** Whether a result or the posted order says where the team ranks. Otherwise its place only follows its number. */
export function isRanked(figures: Figures, team: number): boolean {
  return rankedOf(figures).has(team);
}

/** A team's mark: the board's, or else the one that was set by hand. */
export function markOf(figures: Figures, team: number): PickStatus {
  const onBoard = selectionOf(figures).marks.get(team) ?? "none";
  if (onBoard !== "none") return onBoard;
  const pick = figures.contents.picks.find((one) => one.teamNumber === team);
  return pick?.status ?? "none";
}
