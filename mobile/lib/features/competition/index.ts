export { goTo, mergeCompetitions } from "./actions";
export { CompetitionList } from "./ui/CompetitionList";
export { NewCompetition } from "./ui/NewCompetition";
export { ViewingNotice } from "./ui/ViewingNotice";
export { dayText } from "./words";
