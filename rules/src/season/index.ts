export * from "./schema";
export * from "./shipped";
