export { ReminderKeeper } from "./ReminderKeeper";
export { useSchedule } from "./schedule";
export { DeleteListedMatch, ListedMatchEditor } from "./ui/ListedMatchEditor";
export { MatchEditor } from "./ui/MatchEditor";
export { MatchSchedule } from "./ui/MatchSchedule";
export { NextMatchCard } from "./ui/NextMatchCard";
export { ReminderOffer } from "./ui/ReminderOffer";
