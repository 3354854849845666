export { Settings } from "./ui/Settings";
