export { WorkspaceChoice as default } from "../lib/features/account";
