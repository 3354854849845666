export { MatchEditor } from "./ui/MatchEditor";
export { MatchSchedule } from "./ui/MatchSchedule";
export { NextMatchCard } from "./ui/NextMatchCard";
export { useReminders } from "./useReminders";
