export { Calculator as default } from "../lib/calculator/ui/Calculator";
