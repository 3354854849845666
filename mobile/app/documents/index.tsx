export { DocumentLibrary as default } from "../../lib/features/documents";
