import { pickEdit, type FieldChanges } from "@toolbox/rules/competition";
import type { PickStatus } from "@toolbox/rules/records";
import {
  ranksAfterMove,
  shortlistGap,
  type RankedTeam,
} from "@toolbox/rules/stats";
import { useRef } from "react";
import { useContents } from "../../workspace/competition";
import { useWorkspace } from "../../workspace/hooks";
import { useRankedTeams } from "../teams";

export type Candidate = RankedTeam & {
  status: PickStatus;
  shortlistRank?: number;
};

type Picks = {
  ranked: Candidate[];
  shortlist: Candidate[];
  /** Giving a team the status that it has takes it away again. */
  mark(team: Candidate, status: PickStatus): Promise<unknown>;
  toggleShortlist(team: Candidate): Promise<unknown>;
  move(team: Candidate, to: number): Promise<unknown>;
};

/** Alliance selection: every team of the competition but our own, with its marks. */
export function usePicks(): Picks {
  const { engine, workspace } = useWorkspace();
  const contents = useContents();
  const pickOf = new Map(contents.picks.map((pick) => [pick.teamNumber, pick]));
  const scouted = useRankedTeams().filter(({ teamNumber }) =>
    contents.teams.includes(teamNumber),
  );
  const unscouted = contents.teams
    .filter(
      (number) => !scouted.some(({ teamNumber }) => teamNumber === number),
    )
    .map((teamNumber): RankedTeam => ({ teamNumber }));
  const ranked = [...scouted, ...unscouted]
    .filter(({ teamNumber }) => teamNumber !== workspace.teamNumber)
    .map((team) => {
      const { status = "none", shortlistRank } =
        pickOf.get(team.teamNumber) ?? {};
      return { ...team, status, shortlistRank };
    });
  const shortlist = ranked
    .filter((team) => team.shortlistRank !== undefined)
    .sort(
      (a, b) =>
        (a.shortlistRank ?? 0) - (b.shortlistRank ?? 0) ||
        a.teamNumber - b.teamNumber,
    );
  const save = (
    changes: [Candidate, FieldChanges<"picks">][],
  ): Promise<unknown> =>
    engine.saveBatch(
      changes.map(([team, change]) =>
        pickEdit(
          engine.store.getState().records,
          contents,
          team.teamNumber,
          change,
        ),
      ),
    );
  // A star that is still being stored is not in `shortlist` yet.
  const lastStar = useRef(0);
  function nextRank(): number {
    const last = shortlist.at(-1)?.shortlistRank ?? 0;
    lastStar.current = Math.max(lastStar.current, last) + shortlistGap;
    return lastStar.current;
  }
  return {
    ranked,
    shortlist,
    mark: (team, status) =>
      save([[team, { status: team.status === status ? "none" : status }]]),
    toggleShortlist: (team) =>
      save([
        [
          team,
          {
            shortlistRank: team.shortlistRank === undefined ? nextRank() : null,
          },
        ],
      ]),
    move: (team, to) =>
      save(
        ranksAfterMove<Candidate>(
          shortlist.filter(({ teamNumber }) => teamNumber !== team.teamNumber),
          team,
          to,
        ).map(([moved, shortlistRank]) => [moved, { shortlistRank }]),
      ),
  };
}
