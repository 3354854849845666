import { createWriteStream } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { idSchema, limits } from "@toolbox/rules/records";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { storageFailure } from "../db/failures";
import { HttpError } from "../http/errors";
import { checked } from "../http/json";

export const uploadFieldsSchema = z.object({
  id: idSchema
    .optional()
    .describe("Made by the client, so that the upload can be repeated."),
  workspaceId: idSchema
    .optional()
    .describe("Needed only by a member of several workspaces."),
});
type UploadFields = z.infer<typeof uploadFieldsSchema>;

/** Room for an upload's other fields and its part headings. */
const framingBytes = 100_000;

const tooLarge = (): HttpError =>
  new HttpError(
    413,
    "too_large",
    `A photo may be at most ${limits.photoBytes / 1e6} MB.`,
  );

/** The parts may come in any order. */
async function receive(
  request: FastifyRequest,
  file: string,
): Promise<UploadFields> {
  const fields = new Map<string, unknown>();
  let attached = false;
  try {
    for await (const part of request.parts()) {
      if (part.type === "field") fields.set(part.fieldname, part.value);
      else {
        if (part.file.truncated) throw tooLarge();
        part.file.once("limit", () => part.file.destroy(tooLarge()));
        await pipeline(part.file, createWriteStream(file));
        attached = true;
      }
    }
  } catch (error) {
    if (error instanceof HttpError || storageFailure(error)) throw error;
    throw new HttpError(
      400,
      "bad_upload",
      "Send multipart/form-data with id, workspaceId and one file.",
    );
  }
  if (!attached) throw new HttpError(422, "invalid", "file: attach a photo.");
  return checked(uploadFieldsSchema, Object.fromEntries(fields));
}

/** Hands `work` the upload as a temporary file, so that uploads which wait their turn take no memory. */
export async function withUpload<Result>(
  request: FastifyRequest,
  work: (file: string, fields: UploadFields) => Promise<Result>,
): Promise<Result> {
  const statedBytes = Number(request.headers["content-length"]);
  if (statedBytes > limits.photoBytes + framingBytes) throw tooLarge();
  const folder = await mkdtemp(join(tmpdir(), "toolbox-upload-"));
  try {
    const file = join(folder, "photo");
    return await work(file, await receive(request, file));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
