export { OursKeeper } from "./OursKeeper";
export { readHomeSummary, useHomeSummary } from "./summary";
export type { Place } from "./tools";
export { Home } from "./ui/Home";
export { useSummaryKeeper } from "./useSummaryKeeper";
