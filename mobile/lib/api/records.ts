import { changesSchema, photoSchema, type Changes } from "@toolbox/rules/api";
import type { Write } from "@toolbox/rules/merge";
import {
  recordSchemas,
  type AnyRecord,
  type CollectionName,
} from "@toolbox/rules/records";
import { photoPart } from "../device/photoStore";
import { call } from "./client";
import { ApiError } from "./errors";

export const recordsApi = {
  put: (
    workspaceId: string,
    name: CollectionName,
    id: string,
    write: Write,
  ): Promise<AnyRecord> =>
    call<AnyRecord>(recordSchemas[name], {
      method: "PUT",
      url: `/workspaces/${workspaceId}/${name}/${id}`,
      data: write,
    }),

  changes: (workspaceId: string, since?: string): Promise<Changes> =>
    call(changesSchema, {
      url: `/workspaces/${workspaceId}/changes`,
      params: { since },
    }),

  async uploadPhoto(workspaceId: string, photoId: string): Promise<void> {
    const file = await photoPart(photoId);
    if (!file)
      throw new ApiError(
        422,
        "photo_missing",
        "The photo is no longer on this phone. Take it again.",
      );
    const data = new FormData();
    data.append("id", photoId);
    data.append("workspaceId", workspaceId);
    data.append("file", file);
    await call(photoSchema, {
      method: "POST",
      url: "/media",
      data,
      headers: { "Content-Type": "multipart/form-data" },
    });
  },
};
