import { currentResult, type HeldMatch } from "./results";

const stationsPerMatch = 4;
/** The manual gives every team at least this many matches. */
export const fewestRounds = 5;

/**
 * Team → the number of its surrogate match, as far as the line-up shows. Up to three teams play one
 * match more than the rest, to fill the last one, and the third of their matches doesn't count.
 */
function inferredSurrogates(
  inOrder: readonly HeldMatch[],
): Map<number, number | undefined> {
  const numbersOf = new Map<number, number[]>();
  for (const { number, red, blue } of inOrder)
    for (const team of [...red, ...blue])
      numbersOf.set(team, [...(numbersOf.get(team) ?? []), number]);
  const rounds =
    Math.max(0, ...[...numbersOf.values()].map((own) => own.length)) - 1;
  const extra = [...numbersOf].filter(([, own]) => own.length > rounds);
  const last = inOrder.at(-1)?.number ?? 0;
  const addsUp =
    extra.length < stationsPerMatch &&
    (last * stationsPerMatch - extra.length) % rounds === 0;
  // A line-up that was entered only as far as the start of a round has a few teams ahead too.
  const looksCutOff =
    rounds < fewestRounds && extra.some(([, own]) => own.includes(last));
  return new Map(
    addsUp && !looksCutOff ? extra.map(([team, own]) => [team, own[2]]) : [],
  );
}

/**
 * A competition's qualification matches in order, each with the result that counts and all its
 * surrogates. A team that is marked nowhere is inferred.
 */
export function qualifications<Held extends HeldMatch>(
  matches: readonly Held[],
): (Held & { surrogates: number[] })[] {
  const inOrder = matches
    .filter(({ level, deleted }) => level === "qualification" && !deleted)
    .sort((a, b) => a.number - b.number || (a.play ?? 1) - (b.play ?? 1))
    .filter((match, index, all) => all[index + 1]?.number !== match.number);
  const inferred = inferredSurrogates(inOrder);
  const marked = inOrder.flatMap(({ surrogates = [] }) => surrogates);
  // A marked team that has no extra match shows that the line-up isn't whole yet.
  if (!marked.every((team) => inferred.has(team))) inferred.clear();
  for (const team of marked) inferred.delete(team);
  return inOrder.map((match) => ({
    ...match,
    result: currentResult(match),
    surrogates: [...match.red, ...match.blue].filter(
      (team) =>
        match.surrogates?.includes(team) || inferred.get(team) === match.number,
    ),
  }));
}
