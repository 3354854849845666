export { ownQuestionKey, ownQuestionsOf, pitQuestionsOf } from "./questions";
