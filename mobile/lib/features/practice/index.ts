export { Practice } from "./ui/Practice";
export { Progress } from "./ui/Progress";
export { ProgressRow } from "./ui/ProgressRow";
export { usePracticeSummary } from "./usePracticeSummary";
