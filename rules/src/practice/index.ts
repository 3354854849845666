// The app runs a module that is listed by name only when one of those names is used.
export { cycleTimesIn } from "./cycles";
export { runFigures, type RunFigures } from "./figures";
export { practiceKeys } from "./keys";
export { noiseBetween, sampleOf } from "./noise";
export {
  bestScore,
  byNight,
  latestNight,
  nightOf,
  practiceRuns,
  scoresOf,
  type Night,
  type PracticeRun,
  type PracticeRuns,
} from "./runs";
export {
  runsByTag,
  sameTag,
  tagFields,
  tagLabels,
  tagSchema,
  type NamedRuns,
  type TagField,
} from "./tags";
export { countsAfter, tapFor, type PracticeTap } from "./taps";
export { differenceText } from "./verdict";
