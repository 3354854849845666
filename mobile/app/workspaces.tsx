export { WorkspaceChoice as default } from "../lib/account/ui/WorkspaceChoice";
