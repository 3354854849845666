export { ReceiveCodes as default } from "../../lib/transferScreens";
