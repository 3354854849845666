export * from "./editing";
export * from "./lookups";
export * from "./nearestTeam";
export * from "./pad";
export * from "./played";
export * from "./stations";
