export { usePracticeSummary } from "./usePracticeSummary";
