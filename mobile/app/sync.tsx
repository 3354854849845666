export { SyncStatus as default } from "../lib/syncStatus/ui/SyncStatus";
