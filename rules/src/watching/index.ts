export { checkEntries, type Mismatch } from "./checkEntries";
export { compareScouts, type ScoutComparison } from "./compareScouts";
export { watchSuggestions, whomToWatch, type WatchInput } from "./whomToWatch";
