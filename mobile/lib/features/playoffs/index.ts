export { isRanked, markOf, selectionOf, type Selection } from "./selection";
export { BracketKeeper } from "./ui/BracketKeeper";
export { Playoffs } from "./ui/Playoffs";
