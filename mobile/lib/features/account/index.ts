export { CredentialsForm } from "./ui/CredentialsForm";
export { WorkspaceChoice } from "./ui/WorkspaceChoice";
