export { AcceptInvitation } from "./ui/AcceptInvitation";
export { Invite } from "./ui/Invite";
