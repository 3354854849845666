export { PracticeTimer as default } from "../lib/timer/ui/PracticeTimer";
