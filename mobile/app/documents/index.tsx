export { DocumentLibrary as default } from "../../lib/documents/ui/DocumentLibrary";
