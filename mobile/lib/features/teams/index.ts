export { readTeamNumber } from "./pitForm";
export { PasteTeams } from "./ui/PasteTeams";
export { QuestionForm } from "./ui/QuestionForm";
export { QuestionList } from "./ui/QuestionList";
export { TeamForm } from "./ui/TeamForm";
export { TeamList } from "./ui/TeamList";
export { TeamPage } from "./ui/TeamPage";
export { TeamsMenu } from "./ui/TeamsMenu";
