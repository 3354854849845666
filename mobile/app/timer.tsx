export { PracticeTimer as default } from "../lib/features/timer";
