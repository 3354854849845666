import {
  bestWithUs,
  type Partnership,
  type RatingInput,
  type Ratings,
  type Sliced,
} from "@toolbox/rules/rating";
import type { TeamScout } from "@toolbox/rules/records";
import { useMemo, useState } from "react";
import { weakMapMemoize } from "reselect";
import { usePainted } from "../../components/usePainted";
import { useWorkspace } from "../../workspace/hooks";
import { useInIdleTime, type Figures } from "../figures";

/** The slow figures. Each is absent until it has been worked out. */
export type Estimates = {
  /** 0 until the workspace has a team number. */
  ourTeam: number;
  ratings?: Ratings;
  /** False for a team whose rating would only be a guess. */
  isRated(team: number): boolean;
  /** What each rated team would do with us. */
  partners?: Map<number, Partnership>;
};

/** The inputs whose ratings are ready, so that a screen can show them in its first frame. */
const rated = new WeakSet<RatingInput>();

const jobOf = weakMapMemoize(
  (
    input: RatingInput,
    ratings: Ratings,
    pits: TeamScout[],
    ourTeam: number,
  ) => {
    rated.add(input);
    const answers = new Map(
      pits.map((pit) => [pit.teamNumber, pit.answers[input.season.id]]),
    );
    return function* (): Sliced<Partnership[]> {
      if (!ourTeam) return [];
      yield 0;
      return bestWithUs(
        { ...input, ourTeam, pitAnswers: (team) => answers.get(team) },
        ratings,
      );
    };
  },
);

export function useEstimates(figures: Figures): Estimates {
  const ourTeam = useWorkspace().workspace.teamNumber;
  const { input, contents } = figures;
  const { competitionId, pits } = contents;
  const ratings = usePainted(rated.has(input)) ? figures.ratings : undefined;
  const answer = useInIdleTime(ratings && jobOf(input, ratings, pits, ourTeam));
  // The last answer stays while a change is worked in, so that the order doesn't jump about.
  const [last, setLast] = useState({ competitionId, answer });
  if (answer && answer !== last.answer) setLast({ competitionId, answer });
  const list =
    answer ?? (last.competitionId === competitionId ? last.answer : undefined);
  return useMemo(() => {
    const isRated = figures.isKnown;
    const known = list?.filter(({ team }) => isRated(team));
    const partners = known && new Map(known.map((one) => [one.team, one]));
    return { ourTeam, ratings, isRated, partners };
  }, [figures, ourTeam, ratings, list]);
}
