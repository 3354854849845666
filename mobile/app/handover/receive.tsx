export { ReceiveCodes as default } from "../../lib/features/handover";
