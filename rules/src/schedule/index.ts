export { competitionDays } from "./days";
export * from "./edits";
export * from "./form";
export * from "./ourMatches";
export * from "./questions";
export * from "./reminders";
export * from "./timetable";
export * from "./venueClock";
