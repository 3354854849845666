export { PlanEditor } from "./ui/PlanEditor";
export { PlanList } from "./ui/PlanList";
