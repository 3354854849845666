export * from "./competition";
export type { SimulatedRobot } from "./robots";
export * from "./scouts";
