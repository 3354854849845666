export { Settings as default } from "../lib/features/settings";
