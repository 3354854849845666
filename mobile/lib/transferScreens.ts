// What needs the hand-over codec, fflate, qrcode or papaparse. See the web sibling for why they are listed together.
export { ExportCard } from "./export/ui/ExportCard";
export { HandoverHub } from "./handover/ui/HandoverHub";
export { ReceiveCodes } from "./handover/ui/ReceiveCodes";
export { SendCodes } from "./handover/ui/SendCodes";
export { PasteLineup } from "./lineup/ui/PasteLineup";
export { EntryCode } from "./matchScouting/ui/EntryCode";
