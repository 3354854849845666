export * from "./competition";
export type { FieldOfRobots, SimulatedRobot } from "./robots";
export * from "./scouts";
