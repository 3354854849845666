import { later } from "./components/later";

// What two chunks share is loaded at start. One chunk for all of these keeps their libraries out of the launch.
const load = () => import("./transferScreens.ts");

export const ExportCard = later(async () => (await load()).ExportCard);
export const HandoverHub = later(async () => (await load()).HandoverHub);
export const ReceiveCodes = later(async () => (await load()).ReceiveCodes);
export const SendCodes = later(async () => (await load()).SendCodes);
export const PasteLineup = later(async () => (await load()).PasteLineup);
export const EntryCode = later(async () => (await load()).EntryCode);
