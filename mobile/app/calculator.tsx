export { Calculator as default } from "../lib/features/calculator";
