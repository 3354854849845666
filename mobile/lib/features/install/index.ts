export { InstallCard, InstallNotice } from "./ui/InstallCard";
export { InstallRow } from "./ui/InstallRow";
