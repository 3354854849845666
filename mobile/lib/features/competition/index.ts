export { goTo, mergeCompetitions, phoneTimeZone } from "./actions";
export { delayText, expectedText, venueTimeText } from "./timeWords";
export { sharedTimetable, useIdOnNow, useTimetable } from "./timetable";
export { CompetitionForm } from "./ui/CompetitionForm";
export { CompetitionList } from "./ui/CompetitionList";
export { ExpectedStart, OnFieldButton } from "./ui/OnField";
export { ViewingNotice } from "./ui/ViewingNotice";
export { dateText, dayText } from "./words";
