import { ratingOf } from "@toolbox/rules/rating";
import type { Season } from "@toolbox/rules/season";
import {
  formatMeasure,
  measuresOf,
  rankTeams,
  scoreMeasure,
} from "@toolbox/rules/stats";
import { create } from "zustand";
import type { Option } from "../../components/Choices";
import { ratingText, type Figures } from "../figures";
import type { Scouted } from "./useScouted";

export type Shown = "all" | "unvisited" | "mine";

/** How the list of teams is set. Nothing else changes it. */
export const useListView = create(() => ({
  shown: "all" as Shown,
  order: scoreMeasure.key,
  wholeSeason: false,
}));

export function ordersOf(season: Season): Option<string>[] {
  return [
    { value: "number", label: "Team number" },
    { value: "rating", label: "Rating" },
    ...measuresOf(season).map(({ key, label }) => ({ value: key, label })),
  ];
}

export type OrderedTeam = {
  team: number;
  /** What it was sorted by, as it is shown. */
  figure?: string;
  /** How many scouted matches an average comes from. */
  matches?: number;
};

/** Best first. Teams without the figure come last, by number. */
export function orderTeams(
  figures: Figures,
  { teams, byTeam }: Scouted,
  order: string,
): OrderedTeam[] {
  const { season } = figures;
  const measure = measuresOf(season).find(({ key }) => key === order);
  if (measure)
    return rankTeams(season, [], byTeam, measure, teams).map(
      ({ teamNumber, summary }) => ({
        team: teamNumber,
        figure: summary && formatMeasure(measure.unit, summary.mean),
        matches: summary?.matches,
      }),
    );
  const byNumber = [...teams].sort((a, b) => a - b);
  if (order === "number") return byNumber.map((team) => ({ team }));
  return [
    ...byNumber
      .filter(figures.isKnown)
      .map((team) => ratingOf(figures.ratings, team))
      .sort((a, b) => b.rating - a.rating)
      .map((rated) => ({ team: rated.team, figure: ratingText(rated) })),
    ...byNumber.flatMap((team) => (figures.isKnown(team) ? [] : { team })),
  ];
}
