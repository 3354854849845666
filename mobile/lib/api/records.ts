import type { Write } from "@toolbox/rules/merge";
import { call } from "./client";
import { downloadPhoto, uploadPhoto } from "./photos";
import {
  servedChangesSchema,
  servedRecordSchema,
  type ServedChanges,
  type ServedRecord,
} from "./served";

export const recordsApi = {
  put: (
    workspaceId: string,
    name: string,
    id: string,
    write: Write,
  ): Promise<ServedRecord> =>
    call(servedRecordSchema, {
      method: "PUT",
      url: `/workspaces/${workspaceId}/${name}/${id}`,
      data: write,
    }),
  changes: (workspaceId: string, since?: string): Promise<ServedChanges> =>
    call(servedChangesSchema, {
      url: `/workspaces/${workspaceId}/changes`,
      params: { since },
    }),
  uploadPhoto,
  downloadPhoto,
};
