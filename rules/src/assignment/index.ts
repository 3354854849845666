export { nextToScout } from "./nextToScout";
export { robotsToWatch, type RobotToWatch } from "./robotsToWatch";
export type { Scout, Watched } from "./scout";
