export {
  applyWrite,
  checkWholeRecord,
  isTooFarAhead,
  type WriteResult,
} from "./applyWrite";
export { otherVersion } from "./contest";
export { withItemIds } from "./items";
export type { WriteContext } from "./offer";
export { withLaterUnits } from "./overlay";
export {
  fieldOf,
  membersOf,
  readUnit,
  unitsAsFields,
  withUnits,
} from "./paths";
export { describeIssues, Refused, valid, type Refusal } from "./refusal";
export { seasonRules } from "./seasonRules";
export {
  authorAt,
  lastWrite,
  longAgo,
  stampsOf,
  withStamps,
  type Stamp,
  type Stamped,
  type Stamps,
} from "./stamps";
export { changedUnits, isBlank, unitsOf } from "./units";
export { readRecord } from "./unknown";
export { definedFields, onlyFields, sameValue, type Fields } from "./values";
export { withoutSyncedAt, writeForChange, writeForCopy } from "./write";
export {
  readWrite,
  recordFormat,
  writeSchema,
  type Write,
} from "./writeSchema";
