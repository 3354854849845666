export { ReceiveCodes as default } from "../../lib/handover/ui/ReceiveCodes";
