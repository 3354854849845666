import { seedOf } from "@toolbox/rules/playoffs";
import type { RecordedStep } from "@toolbox/rules/records";
import type { Selection } from "../playoffs";

const stepWords: Record<RecordedStep["type"], string> = {
  lead: "leads",
  accept: "accepted",
  decline: "declined",
  absent: "is not here",
};

/** "9476 accepted". */
export function stepText({ team, type }: RecordedStep): string {
  return `${team} ${stepWords[type]}`;
}

/** What the board asks now or, with nothing to ask, how it ended. */
export function questionOf(
  { turn, alliances, final, inviting }: Selection,
  ourTeam: number,
): string {
  const ours = seedOf(alliances, [ourTeam]);
  if (!turn && final.length === 0) return "Too few teams are known";
  if (!turn) return ours ? `We are in alliance ${ours}` : "Selection is over";
  if (inviting.length === 0) return `Who leads alliance ${turn.seed}?`;
  return ours === turn.seed
    ? "Who do we invite?"
    : `Who does ${turn.lead} invite?`;
}
