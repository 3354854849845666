import {
  findCompetition,
  idForCompetition,
  mergeEdit,
  nextChoiceTime,
} from "@toolbox/rules/competition";
import { recordSchemas, type Competition } from "@toolbox/rules/records";
import { z } from "zod";
import { showToast } from "../../components/Toast";
import { lookAt } from "../../workspace/competition";
import type { Session } from "../../workspace/session";

const { name, tier } = recordSchemas.competitions.shape;
export const detailsSchema = z.object({
  name,
  date: z.iso.date("Choose the competition’s first day."),
  tier: tier.unwrap(),
});
export type Details = z.infer<typeof detailsSchema>;

export function phoneTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function choiceNow({ engine, workspace }: Session): string {
  const { competitions } = engine.store.getState().records;
  return nextChoiceTime(competitions, workspace.seasonId, Date.now());
}

/** One with the same name and day is opened instead, or brought back, with all that it holds. Resolves to its id. */
export async function addCompetition(
  session: Session,
  details: Details,
  weAreThere: boolean,
): Promise<string> {
  const { engine, workspace } = session;
  const { competitions } = engine.store.getState().records;
  const id = idForCompetition(competitions, {
    ...details,
    seasonId: workspace.seasonId,
  });
  const existing = competitions.get(id);
  await engine.save("competitions", id, {
    ...(!existing && details),
    ...(weAreThere && {
      chosenAt: choiceNow(session),
      timeZone: existing?.timeZone ?? phoneTimeZone(),
    }),
  });
  if (existing)
    showToast(
      `${existing.name} ${existing.deleted ? "is back" : "was already in the list"}`,
    );
  return id;
}

/** Moves the whole team. Whoever first says so is at the venue, so their time zone is the venue's. */
export async function goTo(
  session: Session,
  competition: Competition,
): Promise<void> {
  const change = {
    chosenAt: choiceNow(session),
    timeZone: competition.timeZone ?? phoneTimeZone(),
  };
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
