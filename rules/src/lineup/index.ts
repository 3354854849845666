export * from "./lookups";
export * from "./nearestTeam";
export * from "./stations";
