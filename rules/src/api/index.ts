export * from "./account";
export * from "./changes";
export * from "./documents";
export * from "./media";
