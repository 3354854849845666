export { useBrowserBack as useHoldScreen } from "./browserBack";
