export { HandoverHub } from "./ui/HandoverHub";
export { OtherCompetition } from "./ui/OtherCompetition";
export { ReceiveCodes } from "./ui/ReceiveCodes";
export { ScanToStart } from "./ui/ScanToStart";
export { SendCodes } from "./ui/SendCodes";
export { WholeCode } from "./ui/WholeCode";
