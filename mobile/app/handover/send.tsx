export { SendCodes as default } from "../../lib/handover/ui/SendCodes";
