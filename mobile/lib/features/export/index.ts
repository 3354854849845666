export { ExportCard } from "./ui/ExportCard";
