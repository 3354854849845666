export { HandoverHub } from "./ui/HandoverHub";
export { ReceiveCodes } from "./ui/ReceiveCodes";
export { SendCodes } from "./ui/SendCodes";
