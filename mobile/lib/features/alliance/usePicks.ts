import { teamScoutId, type PickStatus } from "@toolbox/rules/records";
import {
  ranksAfterMove,
  shortlistGap,
  type RankedTeam,
} from "@toolbox/rules/stats";
import { useRef } from "react";
import type { Change } from "../../sync/types";
import { useWorkspace } from "../../workspace/hooks";
import { usePitRecords, useRankedTeams } from "../teams";

export type Candidate = RankedTeam & {
  status: PickStatus;
  shortlistRank?: number;
};

type Picks = {
  ranked: Candidate[];
  shortlist: Candidate[];
  /** Giving a team the status that it has takes it away again. */
  mark(team: Candidate, status: PickStatus): Promise<void>;
  toggleShortlist(team: Candidate): Promise<void>;
  move(team: Candidate, to: number): Promise<unknown>;
  clear(): Promise<unknown>;
};

/** Alliance selection: every team but our own, with its marks. */
export function usePicks(): Picks {
  const { engine, workspace } = useWorkspace();
  const pits = usePitRecords();
  const ranked = useRankedTeams()
    .filter(({ teamNumber }) => teamNumber !== workspace.teamNumber)
    .map((team) => {
      const pit = pits.get(team.teamNumber);
      return {
        ...team,
        status: pit?.pickStatus ?? "none",
        shortlistRank: pit?.shortlistRank,
      };
    });
  const shortlist = ranked
    .filter((team) => team.shortlistRank !== undefined)
    .sort(
      (a, b) =>
        (a.shortlistRank ?? 0) - (b.shortlistRank ?? 0) ||
        a.teamNumber - b.teamNumber,
    );
  const patch = (
    { teamNumber }: { teamNumber: number },
    change: Change<"team-scouts">,
  ) =>
    engine.patch("team-scouts", teamScoutId(workspace.id, teamNumber), {
      teamNumber,
      ...change,
    });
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
      patch(team, { pickStatus: team.status === status ? "none" : status }),
    toggleShortlist: (team) =>
      patch(team, {
        shortlistRank: team.shortlistRank === undefined ? nextRank() : null,
      }),
    move: (team, to) =>
      Promise.all(
        ranksAfterMove(
          shortlist.filter(({ teamNumber }) => teamNumber !== team.teamNumber),
          team,
          to,
        ).map(([moved, shortlistRank]) => patch(moved, { shortlistRank })),
      ),
    clear: () =>
      Promise.all(
        [...pits.values()]
          .filter(
            (pit) =>
              pit.pickStatus !== "none" || pit.shortlistRank !== undefined,
          )
          .map((pit) =>
            patch(pit, { pickStatus: "none", shortlistRank: null }),
          ),
      ),
  };
}
