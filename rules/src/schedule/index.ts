export { matchFormSchema, type MatchForm } from "./form";
export * from "./reminders";
export * from "./times";
