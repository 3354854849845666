export * from "./form";
export * from "./reminders";
export * from "./times";
