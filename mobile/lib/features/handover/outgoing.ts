import type { Workspace } from "@toolbox/rules/api";
import {
  listRecords,
  selectCompetition,
  selectOwnWork,
  selectRecords,
  senderOf,
  toQrFrames,
  type Bundle,
} from "@toolbox/rules/handover";
import type { Competition } from "@toolbox/rules/records";
import { shippedSeasons, type Season } from "@toolbox/rules/season";
import { usePhone } from "../../storage/phone";
import { findSeason } from "../../storage/seasons";
import type { EngineState } from "../../sync/types";
import type { Session } from "../../workspace/session";

/** The user's own work, or the whole competition. */
export type Scope = "mine" | "competition";

/** With no server nothing counts as unsent, so recent work goes along in its place. */
const recentMs = 2 * 86_400_000;

export function recordsToSend(
  { user, workspace, linked }: Session,
  { records, ownUnsent }: Pick<EngineState, "records" | "ownUnsent">,
  scope: Scope,
  competition: Competition | undefined,
): Bundle {
  if (scope === "competition")
    return competition
      ? selectCompetition(records, competition)
      : selectRecords(
          records,
          ({ seasonId }) => seasonId === workspace.seasonId,
        );
  const since = new Date(Date.now() - recentMs).toISOString();
  return selectOwnWork(
    records,
    competition,
    // What was scouted on this phone before the account was made has the profile as its author.
    [user.id, usePhone.getState().profile?.id ?? user.id],
    ({ id, updatedAt }) =>
      ownUnsent.has(id) || ((!linked || !competition) && updatedAt > since),
  );
}

/** The workspace's season and those of the records. */
export function seasonsOf({ seasonId }: Workspace, records: Bundle): Season[] {
  const ids = listRecords(records).map(({ record }) => record.seasonId);
  return [...new Set([seasonId, ...ids])].flatMap((id) => findSeason(id) ?? []);
}

/** A season takes several codes, so only a whole competition carries one, and only if the app doesn't ship it. */
export function codesFor(
  workspace: Workspace,
  records: Bundle,
  scope: Scope,
): string[] {
  const added = seasonsOf(workspace, records).filter(
    ({ id }) => !shippedSeasons().some((shipped) => shipped.id === id),
  );
  return toQrFrames(records, {
    sender: senderOf(workspace),
    seasons: scope === "competition" && added.length > 0 ? added : undefined,
  });
}
