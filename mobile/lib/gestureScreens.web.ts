import { lazy } from "react";

// What two chunks share is loaded at start. One chunk for both screens keeps 1 MB of libraries out of the launch.
const load = () => import("./gestureScreens.ts");

export const PlanEditor = lazy(async () => ({
  default: (await load()).PlanEditor,
}));
export const AllianceSelection = lazy(async () => ({
  default: (await load()).AllianceSelection,
}));
