export { answerText } from "./answerText";
export * from "./counted";
export * from "./search";
export * from "./pdfPages";
