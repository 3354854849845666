import { randomUUID } from "node:crypto";
import multipart from "@fastify/multipart";
import { photoSchema } from "@toolbox/rules/api";
import { idSchema, limits } from "@toolbox/rules/records";
import { z } from "zod";
import type { Db } from "../db/tables";
import { HttpError } from "../http/errors";
import { spend } from "../http/rateLimit";
import type { App } from "../http/types";
import { isMember, noAccess } from "../workspaces/access";
import { listWorkspaces } from "../workspaces/store";
import { cleanPhoto } from "./photo";
import { findPhoto, storePhoto } from "./store";
import { uploadFieldsSchema, withUpload } from "./upload";

const binary = z.string().meta({ format: "binary" });

async function onlyWorkspaceOf(db: Db, userId: string): Promise<string> {
  const [only, another] = await listWorkspaces(db, userId);
  if (only && !another) return only.id;
  throw new HttpError(
    422,
    "invalid",
    "workspaceId: say which workspace the photo is for.",
  );
}

export async function mediaRoutes(app: App): Promise<void> {
  const { db, settings } = app;
  await app.register(multipart, {
    limits: {
      fileSize: limits.photoBytes,
      files: 1,
      fields: 10,
      fieldSize: 1000,
    },
  });

  app.post(
    "/media",
    {
      config: {
        described: {
          consumes: ["multipart/form-data"],
          body: uploadFieldsSchema.extend({ file: binary }),
        },
      },
      schema: { summary: "Upload a photo", response: { 200: photoSchema } },
    },
    async (request) => {
      const { userId } = request.caller;
      await spend(db, [["photoByUser", userId]]);
      return withUpload(request, async (file, fields) => {
        const {
          id = randomUUID(),
          workspaceId = await onlyWorkspaceOf(db, userId),
        } = fields;
        const actor = { workspaceId, userId };
        if (!(await isMember(db, actor))) throw await noAccess(db, workspaceId);
        await storePhoto(
          db,
          actor,
          { id, image: await cleanPhoto(file) },
          settings.workspaceBytes,
        );
        return { id, url: `/media/${id}` };
      });
    },
  );

  app.get(
    "/media/:id",
    {
      config: {
        described: {
          response: {
            200: {
              description: "The photo.",
              content: { "image/jpeg": { schema: binary } },
            },
          },
        },
      },
      schema: { summary: "Get a photo", params: z.object({ id: idSchema }) },
    },
    async ({ caller, params }, reply) => {
      const image = await findPhoto(db, caller.userId, params.id);
      if (!image)
        throw new HttpError(
          404,
          "not_found",
          "None of your workspaces has this photo. It may not have been uploaded yet.",
        );
      return reply
        .type("image/jpeg")
        .header("cache-control", "private, max-age=31536000, immutable")
        .header("vary", "authorization, origin")
        .send(image);
    },
  );
}
