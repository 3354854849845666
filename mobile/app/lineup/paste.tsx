export { PasteLineup as default } from "../../lib/lineup/ui/PasteLineup";
