export { PracticeTimer } from "./ui/PracticeTimer";
export { StartPauseButton, TimerModes } from "./ui/TimerControls";
export { TimerFace } from "./ui/TimerFace";
export { useTimer, type Timer } from "./useTimer";
