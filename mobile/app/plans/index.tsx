export { PlanList as default } from "../../lib/drawPad/ui/PlanList";
