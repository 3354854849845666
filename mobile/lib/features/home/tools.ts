import type { IconName } from "../../components/Icon";

type Described = { label: string; icon: IconName; about: string };

/** Each tool by its route. */
export const tools = {
  matches: {
    label: "Matches",
    icon: "table",
    about: "Line-up, briefings and results",
  },
  teams: { label: "Teams", icon: "groups", about: "Pit records and ratings" },
  alliance: {
    label: "Alliance",
    icon: "trophy",
    about: "Pick list and selection",
  },
  calculator: {
    label: "Calculator",
    icon: "calculate",
    about: "Score both alliances",
  },
  timer: {
    label: "Timer",
    icon: "timer",
    about: "The match clock, with sounds",
  },
  plans: {
    label: "Draw pad",
    icon: "draw",
    about: "Plan a match on the field",
  },
  schedule: {
    label: "Schedule",
    icon: "calendar_month",
    about: "Our matches and reminders",
  },
  documents: {
    label: "Documents",
    icon: "description",
    about: "Manuals, also offline",
  },
  news: { label: "News", icon: "newspaper", about: "From the program" },
  handover: {
    label: "Hand over",
    icon: "qr_code",
    about: "Share work with no signal",
  },
  crew: { label: "Crew", icon: "assignment", about: "Who scouts which robot" },
  entries: {
    label: "Entries",
    icon: "history",
    about: "Every match that we scouted",
  },
  standings: {
    label: "Standings",
    icon: "leaderboard",
    about: "Ranks now and at the end",
  },
  playoffs: {
    label: "Playoffs",
    icon: "flag",
    about: "The bracket, and our chances",
  },
  practice: {
    label: "Practice",
    icon: "exercise",
    about: "Timed runs and our progress",
  },
  sheets: {
    label: "Saved sheets",
    icon: "scoreboard",
    about: "Scores from the calculator",
  },
} satisfies Record<string, Described>;

export type Tool = keyof typeof tools;

/** A competition's steps in their order, then the tools for any day. */
export const mainTools: Tool[] = [
  "matches",
  "teams",
  "alliance",
  "calculator",
  "timer",
  "plans",
];
export const sideTools: Tool[] = ["schedule", "documents", "news"];
/** Behind "More" on a phone. */
export const moreTools = (Object.keys(tools) as Tool[]).filter(
  (tool) => !mainTools.includes(tool) && !sideTools.includes(tool),
);

/** Where a tap on Home can lead. */
export type Place =
  | Tool
  | "alliance/board"
  | "competition"
  | "connect"
  | `matches/${string}`
  | "practice/progress"
  | "scout"
  | "settings"
  | "sync";

export type Opening = { onOpen(place: Place): void };
