export { figuresOf, type Figures } from "./figures";
export { LaunchNotesKeeper } from "./LaunchNotesKeeper";
export { ratingText } from "./ratingText";
export type { ShownMatch } from "./results";
export { RatingBar } from "./ui/RatingBar";
export { WinChance } from "./ui/WinChance";
export { useFigures, useFiguresOf } from "./useFigures";
export { useInIdleTime, type Job } from "./useInIdleTime";
export { useProjectedRanks } from "./useProjectedRanks";
