import { lineupTeams } from "../../lineup";
import { alliances, type Match, type Side } from "../../records";
import { afterMatches } from "../../simulation";
import { officialEvents, type OfficialEvent } from "../../test/officialData";
import { deviations } from "../agreement";
import { orderOf } from "../evidence";
import {
  bestTwo,
  forecastUnder,
  scoreBelief,
  type Forecast,
} from "../forecast";
import { fittedModel } from "../model";
import { averageOf } from "../numbers";
import { outlookOf } from "../outlook";
import { rateTeams, rateUnder } from "../rateTeams";
import { resultQuestions } from "../resultQuestions";
import {
  baselineForecast,
  epa,
  opr,
  scoresOf,
  scoreVariance,
} from "./baselines";

export type RealEvent = OfficialEvent & { earlier: RealEvent[] };

/** Official events, without the playoff matches that a disqualification decided. */
export const realEvents: RealEvent[] = officialEvents().map((event) => ({
  ...event,
  matches: event.matches
    .filter(({ result }) => result && !result.disqualified?.length)
    .sort((a, b) => orderOf(a) - orderOf(b)),
  earlier: [],
}));

/** The constants are fitted on every other event, and checked on the rest. */
export const fittedEvents = realEvents.filter((_, index) => index % 2 === 0);
export const heldOutEvents = realEvents.filter((_, index) => index % 2 === 1);

/** One region's events after its first, each with those before it. */
export const seasonEvents: RealEvent[] = realEvents
  .filter(({ code }) => code.startsWith("USPA"))
  .sort((a, b) => a.date!.localeCompare(b.date!))
  .map((event, index, all) => ({ ...event, earlier: all.slice(0, index) }))
  .slice(1);

export type Forecaster = (known: RealEvent, next: Match) => Forecast;

export const byRating =
  (model = fittedModel): Forecaster =>
  (known, next) =>
    forecastUnder(model, rateUnder(model, known), next);
export const byOpr: Forecaster = ({ matches }, next) =>
  baselineForecast(opr(matches), matches, next);
export const byEpa: Forecaster = ({ matches, earlier }, next) =>
  baselineForecast(epa(matches, earlier), matches, next);

/** Each qualification from the second round on, with what was known just before it. */
function* matchByMatch(event: RealEvent) {
  const firstRound = Math.ceil(lineupTeams(event.matches).length / 4);
  for (const [index, next] of event.matches.entries())
    if (index >= firstRound && next.level === "qualification")
      yield {
        known: { ...event, matches: afterMatches(event.matches, index) },
        next,
      };
}

export function replay(events: readonly RealEvent[], forecaster: Forecaster) {
  const calls = events.flatMap((event) => {
    const variance = scoreVariance(
      event.matches.filter(({ level }) => level === "qualification"),
    );
    return [...matchByMatch(event)].map(({ known, next }) => {
      const { red, blue, redWins } = forecaster(known, next);
      const [redScore, blueScore] = scoresOf([next]).map(({ score }) => score);
      const lead = next.result!.red.total - next.result!.blue.total;
      const redWon = (Math.sign(lead) + 1) / 2;
      return {
        error:
          ((red - redScore!) ** 2 + (blue - blueScore!) ** 2) / 2 / variance,
        chance: Math.max(redWins, 1 - redWins),
        cameTrue: redWins >= 0.5 ? redWon : 1 - redWon,
      };
    });
  });
  return {
    matches: calls.length,
    /** The squared error of a score, over its event's variance. */
    error: averageOf(calls, ({ error }) => error),
    brier: averageOf(calls, ({ chance, cameTrue }) => (chance - cameTrue) ** 2),
    /** How often the favourite won, where its chance was within 5 points of `said`. */
    cameTrue: (said: number) =>
      averageOf(
        calls.filter(({ chance }) => Math.abs(chance - said) <= 0.05),
        ({ cameTrue }) => cameTrue,
      ),
  };
}

/** How often a score is inside its range, and how often a true result and one with a 0 added are questioned. */
export function typingReplay(events: readonly RealEvent[]) {
  const calls = events.flatMap((event) =>
    [...matchByMatch(event)].map(({ known, next }) => {
      const ratings = rateTeams(known);
      const { red, blue } = next.result!;
      const asks = (total: number) =>
        resultQuestions(known, next, {
          red: { total },
          blue: { total: blue.total },
        }).length > 0;
      return {
        misses: scoresOf([next]).map(({ teams, score }) =>
          Math.abs(
            deviations(scoreBelief(ratings, bestTwo(ratings, teams)), score),
          ),
        ),
        right: asks(red.total),
        mistyped: asks(10 * red.total),
      };
    }),
  );
  const misses = calls.flatMap((call) => call.misses);
  return {
    withinOne: averageOf(misses, (miss) => Number(miss <= 1)),
    withinTwo: averageOf(misses, (miss) => Number(miss <= 2)),
    rightQuestioned: averageOf(calls, ({ right }) => Number(right)),
    mistypedQuestioned: averageOf(calls, ({ mistyped }) => Number(mistyped)),
  };
}

/** The squared error of bonus chances and auto points, as a share of that of the event's average so far. */
export function bonusReplay(events: readonly RealEvent[]) {
  const errors = { bonus: { ours: 0, plain: 0 }, auto: { ours: 0, plain: 0 } };
  for (const { known, next } of events.flatMap((event) => [
    ...matchByMatch(event),
  ])) {
    const outlook = outlookOf(known, rateTeams(known));
    const sides = known.matches.flatMap(({ result }) =>
      result ? [result.red, result.blue] : [],
    );
    for (const alliance of alliances) {
      const side = next.result![alliance];
      function note(
        kind: "bonus" | "auto",
        said: number | undefined,
        read: (side: Side) => number,
      ) {
        if (said === undefined) return;
        errors[kind].ours += (said - read(side)) ** 2;
        errors[kind].plain += (averageOf(sides, read) - read(side)) ** 2;
      }
      note("auto", outlook.auto(next[alliance]), ({ auto = 0 }) => auto);
      for (const { key, chance } of side.bonuses
        ? outlook.bonuses(next[alliance])
        : [])
        note("bonus", chance, ({ bonuses = [] }) =>
          Number(bonuses.includes(key)),
        );
    }
  }
  return {
    bonuses: errors.bonus.ours / errors.bonus.plain,
    auto: errors.auto.ours / errors.auto.plain,
  };
}
