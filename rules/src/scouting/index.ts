export * from "./actions";
export * from "./estimate";
export * from "./events";
export * from "./run";
