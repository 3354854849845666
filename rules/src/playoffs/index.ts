export {
  bracket,
  playoffSimulator,
  wholeBracket,
  type BracketMatch,
  type BracketSlot,
  type PlayoffMatch,
  type WholeBracket,
} from "./bracket";
export * from "./changes";
export { allianceCount, type SlotSource } from "./formats";
export {
  playoffWinner,
  seedOf,
  type Alliances,
  type PlayoffPlay,
} from "./plays";
export * from "./selection";
