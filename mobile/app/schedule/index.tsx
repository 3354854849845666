export { MatchSchedule as default } from "../../lib/schedule/ui/MatchSchedule";
