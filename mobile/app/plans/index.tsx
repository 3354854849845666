export { PlanList as default } from "../../lib/features/drawPad";
