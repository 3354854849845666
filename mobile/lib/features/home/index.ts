export type { Place } from "./tools";
export { Home } from "./ui/Home";
