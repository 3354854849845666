export type Reminder = { id: string; at: number; title: string; body: string };

export type ReminderPermission = "granted" | "unasked" | "refused";
