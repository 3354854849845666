export * from "./parseLineup";
