export type { CrewLinks } from "./links";
export { Checks } from "./ui/Checks";
export { Crew } from "./ui/Crew";
export { RotaForm } from "./ui/RotaForm";
