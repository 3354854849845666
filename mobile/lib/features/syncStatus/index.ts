export { StatusPill } from "./ui/StatusPill";
export { SyncStatus } from "./ui/SyncStatus";
export { WorkspaceNotice } from "./ui/WorkspaceNotice";
export type { NamedRecord } from "./rows";
