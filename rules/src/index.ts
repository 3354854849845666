// The app imports by folder ("@toolbox/rules/scoring"), so that a screen loads only what it uses.
export * from "./api";
export * from "./clock";
export * from "./export";
export * from "./handover";
export * from "./lineup";
export * from "./lineupText";
export * from "./merge";
export * from "./playoffs";
export * from "./records";
export * from "./schedule";
export * from "./scoring";
export * from "./scouting";
export * from "./season";
export * from "./standings";
export * from "./stats";
export * from "./text";
export * from "./timer";
