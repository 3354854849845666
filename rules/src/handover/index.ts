export { senderOf, type About, type Sender } from "./about";
export { checkArrival, type Arrival } from "./arrival";
export { listRecords, recordCount, type Bundle, type Handover } from "./bundle";
export * from "./errors";
export { fromHandoverFile, readHandoverFile, toHandoverFile } from "./file";
export {
  createFrameReader,
  fromQrFrames,
  toQrFrames,
  withSpareFrames,
  type FrameProgress,
} from "./frames";
export {
  intoWorkspace,
  olderVersions,
  onlyAdditions,
  type OlderVersion,
} from "./importing";
export {
  invitationCodeIn,
  invitationLink,
  readInvitation,
  type Invitation,
} from "./invitation";
export { selectCompetition, selectOwnWork, selectRecords } from "./selection";
