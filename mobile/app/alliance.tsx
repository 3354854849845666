export { AllianceSelection as default } from "../lib/gestureScreens";
