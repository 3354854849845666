export { lineupChanges, type MatchChange } from "./lineupChanges";
export { openEnd } from "./openEnd";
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
export { stationFields, teamsFormSchema, teamsValuesOf } from "./teamsForm";
