import { allianceCount } from "../playoffs";
import type { Alliance, Match, Side } from "../records";
import { seededRandom, type Random } from "../simulation/random";
import {
  qualifications,
  rankProjector,
  scoreWithoutFouls,
  standings,
  type StandingsOptions,
} from "../standings";
import { fitBonuses, type BonusChance } from "./bonuses";
import {
  contenderOf,
  drawEnding,
  type Contender,
  type Sliced,
} from "./endings";
import { outingsOf } from "./evidence";
import { averageOf, chanceAbove, tidy } from "./numbers";
import { outlookOf } from "./outlook";
import type { RatingInput, Ratings } from "./types";

export type RankProjection = {
  team: number;
  /** The median of its final rank. Two teams may share one. */
  likely: number;
  /** It ends from `best` to `worst` at least four times in five. */
  best: number;
  worst: number;
  /** The chance of a rank that leads an alliance by right. Teams just below may still move up. */
  leads: number;
};

type Prospect = Contender & { autoShare?: number; bonuses: BonusChance[] };

const endings = 500;
/** How closely bonuses follow a good or bad score, as a correlation. */
const bonusLink = 0.7;

/** Fills in what isn't known of an alliance's result, in keeping with its score. */
function completed(side: Side, prospect: Prospect, random: Random): Side {
  if (side.bonuses) return side;
  const score = scoreWithoutFouls(side);
  const fortune = chanceAbove(
    (bonusLink * (score - prospect.mean)) / prospect.luck +
      (1 - bonusLink ** 2) * random.normal(),
  );
  const bonuses: string[] = [];
  for (const { key, chance = 0, leastScore } of prospect.bonuses)
    if (fortune > 1 - chance && score >= leastScore) bonuses.push(key);
  const { total, foulPoints, tiebreaks } = side;
  const auto = side.auto ?? (prospect.autoShare && prospect.autoShare * score);
  return { total, foulPoints, auto, bonuses, tiebreaks };
}

function projection(
  team: number,
  ranks: number[],
  places: number,
): RankProjection {
  ranks.sort((a, b) => a - b);
  const at = (share: number): number =>
    ranks[Math.floor(share * ranks.length)] ?? 0;
  const leads = tidy(averageOf(ranks, (rank) => Number(rank <= places)));
  return { team, likely: at(0.5), best: at(0.1), worst: at(0.9), leads };
}

/**
 * Each team's likely final rank, best first, from playing out the qualifications many times. Bonuses
 * that nobody entered are drawn too. Empty without data.
 */
export function* projectRanks(
  input: RatingInput,
  ratings: Ratings,
  options: StandingsOptions & { allianceCount?: number } = {},
): Sliced<RankProjection[]> {
  if (!ratings.hasData) return [];
  const { season, matches = [] } = input;
  const all = qualifications(matches);
  const now = standings(season, all, options);
  const places = options.allianceCount ?? allianceCount(now.length);
  const isSettled = ({ result }: Match): boolean =>
    !!result &&
    (!season.ranking?.bonuses.length ||
      (!!result.red.bonuses && !!result.blue.bonuses));
  const isPosted = ({ result }: Match): boolean =>
    !!result && !!options.postedOrder?.length;
  if (all.every(isSettled) || all.every(isPosted))
    return now.map(({ team, rank }) => projection(team, [rank], places));
  yield 0;

  const projector = rankProjector(
    season,
    all.map((match) =>
      isSettled(match) ? match : { ...match, result: undefined },
    ),
    options,
  );
  yield 0;
  const outlook = outlookOf(input, ratings);
  yield 0;
  const bonusesOf = yield* fitBonuses(input, ratings, outingsOf(input));
  function prospectOf(teams: readonly number[]): Prospect {
    const contender = contenderOf(ratings, teams);
    const auto = outlook.auto(teams);
    const autoShare = auto && auto / contender.mean;
    return { ...contender, autoShare, bonuses: bonusesOf(teams) };
  }
  const open: (Record<Alliance, Prospect> & Pick<Match, "result">)[] = [];
  for (const { red, blue, result } of all.filter(
    (match) => !isSettled(match),
  )) {
    yield 0;
    open.push({ red: prospectOf(red), blue: prospectOf(blue), result });
  }

  const random = seededRandom(1);
  const rows = projector.teams.map((team) => ({ team, ranks: [] as number[] }));
  for (let done = 0; done < endings; done++) {
    yield done / endings;
    const ending = drawEnding(ratings, random);
    function drawSide(side: Prospect, foulLead: number): Side {
      const foulPoints = Math.max(0, Math.round(foulLead));
      return { total: Math.round(ending.score(side)) + foulPoints, foulPoints };
    }
    const results = open.map(({ red, blue, result }) => {
      const lead = ending.foulLead();
      return {
        red: completed(result?.red ?? drawSide(red, lead), red, random),
        blue: completed(result?.blue ?? drawSide(blue, -lead), blue, random),
        disqualified: result?.disqualified,
      };
    });
    projector
      .ranksAfter(results)
      .forEach((rank, index) => rows[index]?.ranks.push(rank));
  }

  const projections: RankProjection[] = [];
  for (const { team, ranks } of rows) {
    yield 1;
    projections.push(projection(team, ranks, places));
  }
  return projections.sort(
    (a, b) => a.likely - b.likely || a.best + a.worst - b.best - b.worst,
  );
}
