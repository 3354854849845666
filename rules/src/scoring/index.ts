export * from "./edits";
export * from "./layout";
export * from "./practice";
export * from "./ranking";
export * from "./score";
export * from "./sheetNotes";
export * from "./sheetProblems";
export * from "./sheetText";
