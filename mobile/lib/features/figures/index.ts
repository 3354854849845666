export { figuresOf, type Figures } from "./figures";
export { LaunchNotesKeeper } from "./LaunchNotesKeeper";
export { leagueMeetsOf } from "./leagueMeets";
export { ratingText } from "./ratingText";
export type { ShownMatch } from "./results";
export { RatingBar } from "./ui/RatingBar";
export { WinChance } from "./ui/WinChance";
export {
  figuresAt,
  useFigures,
  useFiguresOf,
  useNotedRatings,
  type FigureSources,
} from "./useFigures";
export { useInIdleTime, type Job } from "./useInIdleTime";
export { useKeptUp, type AllRead } from "./useKeptUp";
export { useProjectedRanks } from "./useProjectedRanks";
