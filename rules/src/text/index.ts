export * from "./counted";
export * from "./search";
export * from "./pdfPages";
