export {
  autoAbilitiesOf,
  hasChoice,
  noAuto,
  withChoice,
  withoutChoices,
} from "./choiceText";
export { ownQuestionKey, ownQuestionsOf, pitQuestionsOf } from "./questions";
export { rosterChanges, rosterEdit, type RosterChange } from "./roster";
export { scoutOfPit, sharePits } from "./shares";
export { isVisited, visitsAfter } from "./visits";
