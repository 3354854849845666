import { definedFields } from "../merge";
import {
  alliances,
  type Alliance,
  type MatchResult,
  type Side,
} from "../records";
import { gameTiebreaks, type Season } from "../season";

type Figure = "Total" | "Fouls" | "Auto" | `Tiebreak${number}`;

/** One figure of one alliance, such as "redTotal". */
export type Box = `${Alliance}${Figure}`;

/** A result as it is typed. An empty box and absent bonuses are unknown. */
export type ResultValues = { [Key in Box]?: string } & {
  redBonuses?: string[];
  blueBonuses?: string[];
  disqualified?: number[];
};

/** The optional figures that a result form asks for, after the totals. */
export function resultFigures(
  season: Season,
): { figure: Figure; label: string }[] {
  return [
    { figure: "Fouls", label: "Foul points received" },
    { figure: "Auto", label: "Auto points" },
    ...gameTiebreaks(season).map(({ label }, index) => ({
      figure: `Tiebreak${index}` as const,
      label,
    })),
  ];
}

export function resultValuesOf(
  season: Season,
  result: MatchResult | undefined,
): ResultValues {
  if (!result) return {};
  const values: ResultValues = { disqualified: result.disqualified };
  for (const alliance of alliances) {
    const { total, foulPoints, auto, tiebreaks, bonuses } = result[alliance];
    values[`${alliance}Total`] = total.toString();
    values[`${alliance}Fouls`] = foulPoints?.toString();
    values[`${alliance}Auto`] = auto?.toString();
    values[`${alliance}Bonuses`] = bonuses;
    gameTiebreaks(season).forEach(({ key }, index) => {
      values[`${alliance}Tiebreak${index}`] = tiebreaks?.[key]?.toString();
    });
  }
  return definedFields(values);
}

/** None until both totals are there. Tiebreaks of `before` that the form doesn't show stay. */
export function resultOfValues(
  season: Season,
  values: ResultValues,
  before?: MatchResult,
): MatchResult | undefined {
  const [red, blue] = alliances.map((alliance): Side | undefined => {
    const read = (figure: Figure): number | undefined => {
      const digits = values[`${alliance}${figure}`];
      return digits ? Number(digits) : undefined;
    };
    const total = read("Total");
    if (total === undefined) return undefined;
    const tiebreaks = { ...before?.[alliance].tiebreaks };
    gameTiebreaks(season).forEach(({ key }, index) => {
      const amount = read(`Tiebreak${index}`);
      if (amount === undefined) delete tiebreaks[key];
      else tiebreaks[key] = amount;
    });
    return definedFields({
      total,
      foulPoints: read("Fouls"),
      auto: read("Auto"),
      bonuses: values[`${alliance}Bonuses`],
      tiebreaks: Object.keys(tiebreaks).length > 0 ? tiebreaks : undefined,
    });
  });
  const { disqualified = [] } = values;
  return (
    red &&
    blue && { red, blue, ...(disqualified.length > 0 && { disqualified }) }
  );
}
