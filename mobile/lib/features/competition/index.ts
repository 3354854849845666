export { goTo, mergeCompetitions, phoneTimeZone } from "./actions";
export { CompetitionList } from "./ui/CompetitionList";
export { CompetitionForm } from "./ui/CompetitionForm";
export { ViewingNotice } from "./ui/ViewingNotice";
export { dayText } from "./words";
