import { later } from "./components/later";

// What two chunks share is loaded at start. One chunk for both keeps 1 MB of libraries out of the launch.
const load = () => import("./gestureScreens.ts");

export const PlanEditor = later(async () => (await load()).PlanEditor);
export const Shortlist = later(async () => (await load()).Shortlist);
