// What needs gesture-handler and reanimated. See the web sibling for why it is listed together.
export { PlanEditor } from "./drawPad/ui/PlanEditor";
export { Shortlist } from "./teams/ui/Shortlist";
