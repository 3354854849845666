export { readTeamNumber } from "./pitDraft";
export { RobotPhoto } from "./ui/RobotPhoto";
export { TeamDetail } from "./ui/TeamDetail";
export { TeamForm } from "./ui/TeamForm";
export { TeamList } from "./ui/TeamList";
export { MeasurePicker, ScopeSwitch } from "./ui/ViewControls";
export {
  restsOn,
  teamTitle,
  useMeasures,
  usePitRecords,
  useRankedTeams,
} from "./useTeams";
