import { router, type Href } from "expo-router";

/** Back must not lead into the screens of the workspace that was open before. */
export function startAt(route: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(route);
}

export const startAtHome = (): void => startAt("/");
