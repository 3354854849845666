export { PlanEditor } from "./ui/PlanEditor";
export { PlanList } from "./ui/PlanList";
export { PlanThumbnail } from "./ui/PlanThumbnail";
export { usePlanOf } from "./usePlanOf";
export { planEdits } from "./planEdits";
