export { SendCodes as default } from "../../lib/features/handover";
