export type Place = { place: number; of: number; shared: boolean };

/** Below 0 when `a` is the better. Equal averages can differ in their last binary digit, which must not break a tie. */
export function compareFigures(
  a: number,
  b: number,
  lowerIsBetter = false,
): number {
  const difference = Math.round(a * 1e9) - Math.round(b * 1e9);
  return lowerIsBetter ? difference : -difference;
}

/** A figure's place among every team's, its own included. Teams without one take no place. */
export function placeAmong(
  figure: number | undefined,
  figures: readonly (number | undefined)[],
  lowerIsBetter = false,
): Place | undefined {
  if (figure === undefined) return undefined;
  const compared = figures
    .filter((other) => other !== undefined)
    .map((other) => compareFigures(other, figure, lowerIsBetter));
  return {
    place: 1 + compared.filter((order) => order < 0).length,
    of: compared.length,
    shared: compared.filter((order) => order === 0).length > 1,
  };
}

/** "1st", "12th", "23rd". */
export function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  const ending = isTeen ? undefined : ["th", "st", "nd", "rd"][place % 10];
  return `${place}${ending ?? "th"}`;
}

/** "3rd of 27", or "joint 3rd of 27". */
export function placeText({ place, of, shared }: Place): string {
  return `${shared ? "joint " : ""}${ordinal(place)} of ${of}`;
}
