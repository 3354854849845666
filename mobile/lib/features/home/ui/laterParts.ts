import { onceOpen } from "../../../workspace/onceOpen";

const load = () => import("./loadedParts");

export const MarkDone = onceOpen(async () => (await load()).MarkDone);
export const NextStep = onceOpen(async () => (await load()).NextStep);
export const Notices = onceOpen(async () => (await load()).Notices);
export const OnTheField = onceOpen(async () => (await load()).OnTheField);
export const StatusPill = onceOpen(async () => (await load()).StatusPill);
