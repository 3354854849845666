// The screens that need gesture-handler and reanimated. See the web sibling for why they are listed together.
export { PlanEditor } from "./drawPad/ui/PlanEditor";
export { AllianceSelection } from "./teams/ui/AllianceSelection";
