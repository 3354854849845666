export { StatusPill } from "./ui/StatusPill";
export { SyncStatus } from "./ui/SyncStatus";
export type { NamedRecord } from "./rows";
