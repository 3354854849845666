export { AllMembers } from "./ui/Members";
export { Settings } from "./ui/Settings";
export { TeamSettings } from "./ui/TeamSettings";
