export { ReminderKeeper } from "./ReminderKeeper";
export { scheduleOf } from "./schedule";
export { DeleteListedMatch, ListedMatchEditor } from "./ui/ListedMatchEditor";
export { MatchEditor } from "./ui/MatchEditor";
export { MatchSchedule } from "./ui/MatchSchedule";
export { ReminderOffer } from "./ui/ReminderOffer";
