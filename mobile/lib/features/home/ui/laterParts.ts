import { onceOpen } from "../../../workspace/onceOpen";

const load = () => import("./loadedParts");

export const NextMatch = onceOpen(async () => (await load()).NextMatch);
export const Notices = onceOpen(async () => (await load()).Notices);
export const OnTheField = onceOpen(async () => (await load()).OnTheField);
export const OurRank = onceOpen(async () => (await load()).OurRank);
export const StatusPill = onceOpen(async () => (await load()).StatusPill);
