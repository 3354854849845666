export * from "./competitionTables";
export * from "./tables";
