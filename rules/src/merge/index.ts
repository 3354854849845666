export * from "./applyWrite";
export { readUnit, unitAsFields } from "./units";
export { sameValue } from "./values";
export * from "./write";
