export {
  describeIssues,
  applyWrite,
  isTooFarAhead,
  type WriteContext,
  type Refusal,
  type WriteResult,
} from "./applyWrite";
export { readUnit, unitAsFields, unitsOf } from "./units";
export { sameValue } from "./values";
export { writeSchema, writeForChange, writeForCopy, type Write } from "./write";
