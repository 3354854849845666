export * from "./entryStats";
export * from "./measures";
export * from "./ranking";
export * from "./shortlist";
export * from "./teamStats";
