import {
  pickEdit,
  picksAt,
  type FieldChanges,
  type Scope,
} from "@toolbox/rules/competition";
import { inShortlistOrder } from "@toolbox/rules/playoffs";
import type { TeamPick } from "@toolbox/rules/records";
import { ranksAfterMove, shortlistGap } from "@toolbox/rules/stats";
import { useMemo } from "react";
import { draftStoreOf, type DraftStore } from "../../editing/draftStore";
import { oneAtATime } from "../../sync/oneAtATime";
import type { Edit, Engine, Undo } from "../../sync/types";
import { useWorkspace } from "../../workspace/hooks";
import type { Candidate } from "./candidates";
import { saveTypedRemarks } from "./typedRemarks";

type Listed = Pick<Candidate, "team" | "shortlistRank">;

export type PickActions = {
  change(team: number, change: FieldChanges<"picks">): Promise<Undo>;
  /** Saves the notes and reasons that have been typed. */
  saveTyped(): Promise<void>;
  setListed(team: number, listed: boolean): Promise<Undo>;
  move(team: number, to: number): Promise<Undo>;
  /** Puts these teams at the top of the shortlist. Those that it already held follow them. */
  fill(teams: number[]): Promise<Undo>;
  clear(): Promise<Undo>;
};

function pickActions(
  engine: Engine,
  drafts: DraftStore,
  scope: Scope,
  ourTeam: number,
): PickActions {
  const editOf = (team: number, change: FieldChanges<"picks">): Edit =>
    pickEdit(engine.store.getState().records, scope, team, change);
  const picks = (): TeamPick[] =>
    picksAt(engine.store.getState().records, scope);
  const shortlist = (): Listed[] =>
    inShortlistOrder(
      picks().map(({ teamNumber: team, shortlistRank }) => ({
        team,
        shortlistRank,
      })),
    ).filter(({ team }) => team !== ourTeam);

  const afterLastSave = oneAtATime();
  /** Each change starts from what the one before it left, however quickly they are tapped. */
  function inTurn(edits: () => Edit[]): Promise<Undo> {
    return afterLastSave(() => engine.saveBatch(edits()));
  }

  return {
    change: (team, change) => inTurn(() => [editOf(team, change)]),
    saveTyped: () => afterLastSave(() => saveTypedRemarks(engine, drafts)),
    setListed: (team, listed) =>
      inTurn(() => {
        const last = shortlist().at(-1)?.shortlistRank ?? 0;
        const shortlistRank = listed ? last + shortlistGap : null;
        return [editOf(team, { shortlistRank })];
      }),
    move: (team, to) =>
      inTurn(() =>
        ranksAfterMove<Listed>(
          shortlist().filter((other) => other.team !== team),
          { team },
          to,
        ).map(([moved, shortlistRank]) =>
          editOf(moved.team, { shortlistRank }),
        ),
      ),
    fill: (teams) =>
      inTurn(() => {
        const before = new Map(
          shortlist().map(({ team, shortlistRank }) => [team, shortlistRank]),
        );
        return [...new Set([...teams, ...before.keys()])].map((team, index) => {
          const rank = (index + 1) * shortlistGap;
          // A rank that stayed the same would not be sent, and another phone's earlier order would mix in.
          const shortlistRank = before.get(team) === rank ? rank + 1 : rank;
          return editOf(team, { shortlistRank });
        });
      }),
    clear: () =>
      inTurn(() =>
        shortlist().map(({ team }) => editOf(team, { shortlistRank: null })),
      ),
  };
}

export function usePickActions({
  seasonId,
  competitionId,
}: Scope): PickActions {
  const session = useWorkspace();
  const { engine, workspace } = session;
  const drafts = draftStoreOf(session);
  return useMemo(
    () =>
      pickActions(
        engine,
        drafts,
        { seasonId, competitionId },
        workspace.teamNumber,
      ),
    [engine, drafts, seasonId, competitionId, workspace.teamNumber],
  );
}
