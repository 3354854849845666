export * from "./entryStats";
export * from "./measures";
export * from "./ranking";
export * from "./teamStats";
