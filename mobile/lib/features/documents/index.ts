export { useStoredDocument } from "./storedDocument";
export { DocumentLibrary } from "./ui/DocumentLibrary";
export { DocumentViewer } from "./ui/DocumentViewer";
