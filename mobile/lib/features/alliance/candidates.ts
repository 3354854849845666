import { seedOf } from "@toolbox/rules/playoffs";
import type { PickStatus } from "@toolbox/rules/records";
import { weakMapMemoize } from "reselect";
import type { Figures } from "../figures";
import { dotted } from "../matches";
import { markOf, selectionOf } from "../playoffs";

/** A team, with what we think of it and where it stands in selection. */
export type Candidate = {
  team: number;
  name: string;
  isOurs: boolean;
  mark: PickStatus;
  /** The board gave the mark, so it can't be changed by hand. */
  isMarkedOnBoard: boolean;
  /** "Picked by 20245". Empty for a free team. */
  markText: string;
  shortlistRank?: number;
  note: string;
  doNotPick?: string;
};

export const markNames: Record<PickStatus, string> = {
  none: "",
  picked: "Picked",
  declined: "Declined",
  unavailable: "Unavailable",
};

function boardText(figures: Figures, team: number, mark: PickStatus): string {
  const { alliances } = selectionOf(figures);
  const seed = seedOf(alliances, [team]);
  if (mark === "declined") return markNames.declined;
  if (!seed) return "Unavailable: not here";
  return mark === "picked"
    ? `Picked by ${alliances[seed - 1]?.[0]}`
    : `Leads alliance ${seed}`;
}

/** Every team of the competition and of its board, by number. */
export const candidatesOf = weakMapMemoize(
  (figures: Figures, ourTeam: number): Map<number, Candidate> => {
    const { picks, teams } = figures.contents;
    const { marks, setUp } = selectionOf(figures);
    const pickOf = new Map(picks.map((pick) => [pick.teamNumber, pick]));
    const all = [...new Set([...teams, ...setUp.order])].sort((a, b) => a - b);
    return new Map(
      all.map((team): [number, Candidate] => {
        const { shortlistRank, note = "", doNotPick } = pickOf.get(team) ?? {};
        const mark = markOf(figures, team);
        const isMarkedOnBoard = (marks.get(team) ?? "none") !== "none";
        return [
          team,
          {
            team,
            name: figures.nameOf(team),
            isOurs: team === ourTeam,
            mark,
            isMarkedOnBoard,
            markText: isMarkedOnBoard
              ? boardText(figures, team, mark)
              : markNames[mark],
            shortlistRank,
            note,
            doNotPick,
          },
        ];
      }),
    );
  },
);

/** Whether we could invite the team, and haven't ruled it out. */
export function isFree({ isOurs, mark, doNotPick }: Candidate): boolean {
  return !isOurs && mark === "none" && doNotPick === undefined;
}

export function titleOf({ team, name }: Candidate): string {
  return `${team} ${name}`.trim();
}

/** "Declined · Do not pick: tips over · Ask about their intake". */
export function remarksOn({ markText, doNotPick, note }: Candidate): string {
  const ruledOut =
    doNotPick !== undefined && `Do not pick${doNotPick && `: ${doNotPick}`}`;
  return dotted(markText, ruledOut, note);
}
