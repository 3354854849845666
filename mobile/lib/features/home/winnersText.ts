import { wholeBracket } from "@toolbox/rules/playoffs";
import type { Figures } from "../figures";

/** "11 and 22 won the event", once the final is decided. */
export function winnersText({
  contents,
  matches,
}: Figures): string | undefined {
  const alliances = contents.competition?.alliances ?? [];
  const { winner } = wholeBracket(alliances, matches);
  const teams = winner ? alliances[winner - 1] : undefined;
  return (
    teams && `${teams.join(", ").replace(/, (?=\d+$)/, " and ")} won the event`
  );
}
