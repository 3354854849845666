import {
  playoffSimulator,
  seedOf,
  selectionBoard,
  type Alliances,
  type SelectionSetUp,
  type SelectionStep,
} from "../playoffs";
import { seededRandom, type Random } from "../simulation/random";
import type { HeldMatch } from "../standings";
import { contenderOf, drawEnding, type Sliced } from "./endings";
import { ratingOf } from "./forecast";
import { upsets } from "./model";
import { chanceText, tidy } from "./numbers";
import type { Ratings } from "./types";

export type InvitationAdvice = {
  advice: "accept" | "decline" | "too close";
  /** Our chance of winning the event after each answer. */
  accept: number;
  decline: number;
  /** The chance that we lead an alliance after declining. Otherwise we are out. */
  leads: number;
  text: string;
};

const endingsPerSlice = 20;

/** Gives a function that plays out one slice of endings, and lists each one's winning seed. */
function playoffPlayer(
  ratings: Ratings,
  alliances: Alliances,
  matches: readonly HeldMatch[],
): (random: Random) => (number | undefined)[] {
  const playOut = playoffSimulator(alliances, matches);
  const sides = alliances.map((teams) => contenderOf(ratings, teams));
  return (random) =>
    Array.from({ length: endingsPerSlice }, () => {
      const { score, foulLead } = drawEnding(ratings, random);
      return playOut((red, blue) => {
        const lead =
          score(sides[red - 1]!) - score(sides[blue - 1]!) + foulLead();
        return lead === 0 || random.chance(upsets)
          ? random.chance(0.5)
          : lead > 0;
      });
    });
}

/** Each alliance's chance of winning the event, from the first seed. Empty without data or a bracket. */
export function* projectPlayoffs(
  ratings: Ratings,
  alliances: Alliances,
  matches: readonly HeldMatch[] = [],
): Sliced<number[]> {
  if (!ratings.hasData) return [];
  const slices = 150;
  const play = playoffPlayer(ratings, alliances, matches);
  const random = seededRandom(1);
  const wins = alliances.map(() => 0);
  for (let done = 0; done < slices; done++) {
    yield done / slices;
    for (const seed of play(random)) {
      if (!seed) return [];
      wins[seed - 1]!++;
    }
  }
  return wins.map((count) => tidy(count / (slices * endingsPerSlice)));
}

/** The alliances once each has invited the team that looks best, and each team has accepted. */
function finishSelection(
  setUp: SelectionSetUp,
  soFar: readonly SelectionStep[],
  bestFirst: readonly number[],
): Alliances {
  const steps = [...soFar];
  for (;;) {
    const { alliances, invitable } = selectionBoard(setUp, steps);
    const team = bestFirst.find((wanted) => invitable.includes(wanted));
    if (!team) return alliances;
    steps.push({ type: "accept", team });
  }
}

function advise(
  accept: number,
  decline: number,
  leads: number,
): InvitationAdvice {
  const facts = { accept, decline, leads };
  if (leads < 0.5 && accept >= decline) {
    const text = `Accept: if we decline, we ${leads > 0 ? "probably " : ""}miss the playoffs.`;
    return { ...facts, advice: "accept", text };
  }
  const odds = `${chanceText(accept)} to win the event if we accept, ${chanceText(decline)} if we lead our own alliance.`;
  // Other teams' choices are guesses, so a small lead decides nothing.
  if (Math.abs(accept - decline) < 0.03 + 0.1 * Math.max(accept, decline))
    return {
      ...facts,
      advice: "too close",
      text: `Too close to call: ${odds}`,
    };
  return accept > decline
    ? { ...facts, advice: "accept", text: `Accept: ${odds}` }
    : { ...facts, advice: "decline", text: `Decline: ${odds}` };
}

/**
 * Compares accepting the invitation of the alliance whose turn it is with declining it. Absent
 * without data, or when we can't be invited.
 */
export function* weighInvitation(
  ratings: Ratings,
  setUp: SelectionSetUp,
  steps: readonly SelectionStep[],
  ourTeam: number,
): Sliced<InvitationAdvice | undefined> {
  const { invitable } = selectionBoard(setUp, steps);
  if (!ratings.hasData || !invitable.includes(ourTeam)) return undefined;
  const selections = 100;
  const teams = setUp.order.map((team) => ratingOf(ratings, team));
  const wins = { accept: 0, decline: 0 };
  let led = 0;
  for (let done = 0; done < selections; done++) {
    // Other teams' scouts rate the robots a little differently from ours.
    const opinions = seededRandom(done);
    const bestFirst = teams
      .map(({ team, rating, spread }) => ({
        team,
        looks: rating + spread * opinions.normal(),
      }))
      .sort((a, b) => b.looks - a.looks)
      .map(({ team }) => team);
    for (const type of ["accept", "decline"] as const) {
      yield done / selections;
      const answered = [...steps, { type, team: ourTeam }];
      const alliances = finishSelection(setUp, answered, bestFirst);
      const ours = seedOf(alliances, [ourTeam]);
      if (!ours) continue;
      if (type === "decline") led++;
      const winners = playoffPlayer(
        ratings,
        alliances,
        [],
      )(seededRandom(done, 1));
      wins[type] += winners.filter((seed) => seed === ours).length;
    }
  }
  const share = (count: number): number =>
    tidy(count / (selections * endingsPerSlice));
  return advise(share(wins.accept), share(wins.decline), led / selections);
}
