export { TypeLineup as default } from "../../lib/lineup/ui/TypeLineup";
