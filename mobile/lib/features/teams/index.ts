export { readTeamNumber } from "./pitForm";
export { TeamDetail } from "./ui/TeamDetail";
export { TeamForm } from "./ui/TeamForm";
export { TeamList } from "./ui/TeamList";
export { MeasurePicker, ScopeSwitch } from "./ui/ViewControls";
export {
  matchCountText,
  teamTitle,
  useMeasures,
  usePitRecords,
  useRankedTeams,
} from "./useTeams";
