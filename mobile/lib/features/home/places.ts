/** Where a tap on Home can lead. */
export type Place =
  | "alliance"
  | "calculator"
  | "competition"
  | "documents"
  | "entries"
  | "handover"
  | "news"
  | "plans"
  | "schedule"
  | "scout"
  | "settings"
  | "sync"
  | "teams"
  | "timer";

export type Opening = { onOpen(place: Place): void };
