export * from "./actions";
export * from "./estimate";
export * from "./events";
export * from "./phoneClock";
export * from "./review";
export * from "./run";
