export { HomeHeader } from "./ui/HomeHeader";
export { ToolGrid } from "./ui/ToolGrid";
