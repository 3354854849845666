export type { MismatchCause } from "./causes";
export { checkEntries, type EntryChange, type Mismatch } from "./checkEntries";
export { compareScouts, type ScoutComparison } from "./compareScouts";
export {
  watchSuggestions,
  whomToWatch,
  type WatchInput,
  type WatchSuggestion,
} from "./whomToWatch";
