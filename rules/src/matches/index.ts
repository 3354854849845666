export { lineupChanges, type MatchChange } from "./lineupChanges";
export { opposite, resultText, resultDetails, winnerOf } from "./outcome";
export {
  latestPlayStart,
  replayEdits,
  withoutResultBefore,
  type Play,
} from "./replay";
export {
  resultFigures,
  resultOfValues,
  resultValuesOf,
  type Box,
  type ResultValues,
} from "./resultForm";
export {
  stationFields,
  teamsFormSchema,
  teamsValuesOf,
  type TeamsValues,
} from "./teamsForm";
