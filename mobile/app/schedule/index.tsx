export { MatchSchedule as default } from "../../lib/features/schedule";
