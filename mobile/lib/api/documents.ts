import {
  documentTextSchema,
  listedDocumentSchema,
  type DocumentText,
  type ListedDocument,
} from "@toolbox/rules/api";
import { z } from "zod";
import type { Transfer } from "../device/download.types";
import { authHeaders, call, serverUrl } from "./client";

export const listDocuments = (): Promise<ListedDocument[]> =>
  call(z.array(listedDocumentSchema), { url: "/documents" });

/** The first to ask for a version waits while the server reads every page. */
export const getDocumentText = (id: string): Promise<DocumentText> =>
  call(documentTextSchema, { url: `/documents/${id}/text`, timeout: 60_000 });

export const documentTransfer = ({
  id,
  version,
}: ListedDocument): Transfer => ({
  url: `${serverUrl()}/documents/${id}/file?version=${version}`,
  headers: authHeaders(),
});
