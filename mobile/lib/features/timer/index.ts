export { PracticeTimer } from "./ui/PracticeTimer";
