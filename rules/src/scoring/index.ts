export * from "./score";
export * from "./sheetProblems";
