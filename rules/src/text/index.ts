export * from "./counted";
export * from "./search";
