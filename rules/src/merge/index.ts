export * from "./applyWrite";
export { readUnit, unitAsFields, unitsOf } from "./units";
export { sameValue } from "./values";
export * from "./write";
