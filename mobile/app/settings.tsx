export { Settings as default } from "../lib/settings/ui/Settings";
