export * from "./account";
export * from "./changes";
