export { bestWithUs, type Partnership } from "./bestWithUs";
export type { BonusChance } from "./bonuses";
export { carryOver } from "./earlier";
export { allSlices, type Sliced } from "./endings";
export { scoutKey } from "./evidence";
export { forecast, forecastText, ratingOf, type Forecast } from "./forecast";
export { chanceText } from "./numbers";
export { outlookOf, type Outlook } from "./outlook";
export {
  projectPlayoffs,
  weighInvitation,
  type InvitationAdvice,
} from "./projectPlayoffs";
export { projectRanks, type RankProjection } from "./projectRanks";
export { rateTeams } from "./rateTeams";
export { resultQuestions, type ResultQuestion } from "./resultQuestions";
export { tellApart, type ToldApart } from "./tellApart";
export type {
  CarriedOver,
  PastCompetition,
  RatingInput,
  Ratings,
  ScoutFactor,
  TeamRating,
} from "./types";
