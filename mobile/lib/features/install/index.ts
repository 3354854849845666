export { InstallCard } from "./ui/InstallCard";
export { InstallRow } from "./ui/InstallRow";
