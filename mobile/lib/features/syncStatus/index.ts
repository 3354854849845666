export { SyncStatus } from "./ui/SyncStatus";
