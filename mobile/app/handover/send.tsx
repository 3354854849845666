export { SendCodes as default } from "../../lib/transferScreens";
