import { optionsOf } from "../scoring";
import type { Season } from "../season";
import { escapeForPattern } from "../text";

// A pit record's drivetrain, size and autonomous abilities are plain text. A choice is one whole item
// of that text, so tapping it on or off leaves whatever else was typed there.

function patternOf(choice: string): RegExp {
  return new RegExp(
    `(^|, ?|\\n)${escapeForPattern(choice)} ?(?=,|\\n|$)`,
    "gi",
  );
}

export function hasChoice(text: string, choice: string): boolean {
  return patternOf(choice).test(text);
}

export function withoutChoices(
  text: string,
  choices: readonly string[],
): string {
  return choices
    .reduce((rest, choice) => rest.replace(patternOf(choice), ""), text)
    .replace(/^[,\s]+/, "");
}

/** The text with one choice on or off. The chosen ones come first, in the order of `choices`. */
export function withChoice(
  text: string,
  choices: readonly string[],
  choice: string,
  on: boolean,
): string {
  const chosen = choices.filter((one) =>
    one === choice ? on : hasChoice(text, one),
  );
  return [...chosen, withoutChoices(text, choices)].filter(Boolean).join(", ");
}

export const noAuto = "No autonomous";

/** What a robot can score in the season's autonomous period. */
export function autoAbilitiesOf({ elements }: Season): string[] {
  const abilities = elements
    .filter(({ period }) => period === "auto")
    .flatMap((element) =>
      element.kind === "choice"
        ? optionsOf(element).slice(1)
        : (element.row ?? element.label),
    );
  return [...new Set(abilities)];
}
