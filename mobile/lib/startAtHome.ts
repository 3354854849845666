import { router, type Href } from "expo-router";

/** Back must not lead into the screens of the workspace that was open before. */
export function startAt(route: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(route);
}

export const startAtHome = (): void => startAt("/");

/** Work that came from another competition may be ours under another name, so that is asked first. */
export function startConnected(otherCompetitionId: string | undefined): void {
  startAt(
    otherCompetitionId ? `/competition?arrived=${otherCompetitionId}` : "/",
  );
}
