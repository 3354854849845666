import { randomUUID } from "node:crypto";
import multipart from "@fastify/multipart";
import { photoSchema } from "@toolbox/rules/api";
import { idSchema, limits } from "@toolbox/rules/records";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import type { Db } from "../db/tables";
import { HttpError } from "../http/errors";
import { checked } from "../http/json";
import { spend } from "../http/rateLimit";
import type { App } from "../http/types";
import { isMember, noAccess } from "../workspaces/access";
import { listWorkspaces } from "../workspaces/store";
import { cleanPhoto } from "./photo";
import { findPhoto, storePhoto } from "./store";

const fieldsSchema = z.object({
  id: idSchema
    .optional()
    .describe("Made by the client, so that the upload can be repeated."),
  workspaceId: idSchema
    .optional()
    .describe("Needed only by a member of several workspaces."),
});
const binary = z.string().meta({ format: "binary" });

/** Room for an upload's other fields and its part headings. */
const framingBytes = 100_000;

const tooLarge = (): HttpError =>
  new HttpError(
    413,
    "too_large",
    `A photo may be at most ${limits.photoBytes / 1e6} MB.`,
  );

/** The parts may come in any order. */
async function readUpload(
  request: FastifyRequest,
): Promise<z.infer<typeof fieldsSchema> & { file: Buffer }> {
  const statedBytes = Number(request.headers["content-length"]);
  if (statedBytes > limits.photoBytes + framingBytes) throw tooLarge();
  const fields = new Map<string, unknown>();
  let file: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === "file") file = await part.toBuffer();
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    throw error instanceof
      request.server.multipartErrors.RequestFileTooLargeError
      ? tooLarge()
      : new HttpError(
          400,
          "bad_upload",
          "Send multipart/form-data with id, workspaceId and one file.",
        );
  }
  if (!file) throw new HttpError(422, "invalid", "file: attach a photo.");
  return { ...checked(fieldsSchema, Object.fromEntries(fields)), file };
}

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
          body: fieldsSchema.extend({ file: binary }),
        },
      },
      schema: { summary: "Upload a photo", response: { 200: photoSchema } },
    },
    async (request) => {
      const { userId } = request.caller;
      await spend(db, [["photoByUser", userId]]);
      const {
        id = randomUUID(),
        workspaceId = await onlyWorkspaceOf(db, userId),
        file,
      } = await readUpload(request);
      const actor = { workspaceId, userId };
      if (!(await isMember(db, actor))) throw await noAccess(db, workspaceId);
      await storePhoto(
        db,
        actor,
        { id, image: await cleanPhoto(file) },
        settings.workspaceBytes,
      );
      return { id, url: `/media/${id}` };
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
        .header("vary", "authorization")
        .send(image);
    },
  );
}
