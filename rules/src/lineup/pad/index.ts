export { pressKey, pressTeam } from "./keys";
export {
  cursorOf,
  firstFreeMatch,
  isBegun,
  openPad,
  pressCell,
  rowAt,
} from "./rows";
export { teamsAhead, withKeysFor, type TeamKeys } from "./teamKeys";
export { pacedTime, pressMinutes, startInCell } from "./times";
export type { Pad, PadCell, Pressed } from "./types";
