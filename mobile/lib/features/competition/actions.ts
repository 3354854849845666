import {
  findCompetition,
  mergeEdit,
  nextChoiceTime,
} from "@toolbox/rules/competition";
import type { Competition } from "@toolbox/rules/records";
import { showToast } from "../../components/Toast";
import { lookAt } from "../../workspace/competition";
import type { Session } from "../../workspace/session";

export function phoneTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The fields that move the whole team. Whoever first says so is at the venue, so their time zone is the venue's. */
export function arrivalAt(
  { engine, workspace }: Session,
  competition: Pick<Competition, "timeZone"> | undefined,
): Pick<Competition, "chosenAt" | "timeZone"> {
  const { competitions } = engine.store.getState().records;
  return {
    chosenAt: nextChoiceTime(competitions, workspace.seasonId, Date.now()),
    timeZone: competition?.timeZone ?? phoneTimeZone(),
  };
}

export async function goTo(
  session: Session,
  competition: Competition,
): Promise<void> {
  const change = arrivalAt(session, competition);
  const undo = await session.engine.saveBatch([
    { name: "competitions", id: competition.id, change },
  ]);
  lookAt(session, undefined);
  showToast(`The team is at ${competition.name}`, undo);
}

export async function mergeCompetitions(
  { engine }: Session,
  merged: Competition,
  kept: Competition,
): Promise<void> {
  const { competitions } = engine.store.getState().records;
  // A teammate may have merged them, either way round, since this was offered.
  if (
    findCompetition(competitions, kept.id) ===
    findCompetition(competitions, merged.id)
  )
    return;
  const undo = await engine.saveBatch([mergeEdit(merged, kept)]);
  showToast(`Merged into ${kept.name}`, undo);
}

export async function deleteCompetition(
  { engine }: Session,
  { id, name }: Competition,
): Promise<void> {
  showToast(`${name} deleted`, await engine.remove("competitions", id));
}
