export { PracticeTimer } from "./ui/PracticeTimer";
export { TimerFace } from "./ui/TimerFace";
export { useTimer } from "./useTimer";
