import { changesSchema, pageSchema, type Changes } from "@toolbox/rules/api";
import { recordFormat, writeSchema } from "@toolbox/rules/merge";
import {
  collectionNames,
  collections,
  idSchema,
  recordSchemas,
  teamScoutApiFields,
  timeSchema,
} from "@toolbox/rules/records";
import { z } from "zod";
import { sendJson } from "../http/json";
import type { App } from "../http/types";
import { missingPhotos } from "../media/uses";
import { actorOf } from "../workspaces/access";
import { toWorkspace } from "../workspaces/store";
import {
  countAfter,
  listJson,
  listsByCollectionJson,
  pageJson,
  readPage,
} from "./read";
import { putRecord } from "./write";

const params = z.object({ workspaceId: idSchema });
/** A query reads the `+` of a zone as a space, and a client with no cursor yet may send `since=`. */
const asWritten = (since: unknown): unknown =>
  typeof since === "string" ? since.replace(" ", "+") || undefined : since;
const querystring = z.object({
  since: z
    .preprocess(asWritten, timeSchema.optional())
    .optional()
    .describe("The last reply's cursor. Leave it out to get everything."),
});

export async function recordRoutes(app: App): Promise<void> {
  const { db, settings } = app;

  app.get(
    "/workspaces/:workspaceId/changes",
    {
      config: { described: { params } },
      schema: {
        summary: "What changed in every collection",
        querystring,
        response: { 200: changesSchema },
      },
    },
    async ({ caller, query }, reply) => {
      const { workspace, seasonsVersion } = caller;
      const { rows, ...page } = await readPage(db, caller, query.since);
      const rest: Omit<Changes, "items"> = {
        ...page,
        left: page.more
          ? await countAfter(db, workspace.id, page.cursor)
          : undefined,
        missingPhotos: await missingPhotos(db, workspace.id, rows),
        recordFormat,
        seasonsVersion,
        serverTime: new Date().toISOString(),
        workspace: toWorkspace(workspace),
      };
      return sendJson(reply, pageJson(listsByCollectionJson(rows), rest));
    },
  );

  for (const collection of collectionNames) {
    const record: z.ZodType = recordSchemas[collection];

    app.get(
      `/workspaces/:workspaceId/${collection}`,
      {
        schema: {
          summary: `What changed in ${collection}`,
          params,
          querystring,
          response: { 200: pageSchema(record) },
        },
      },
      async ({ caller, query }, reply) => {
        const { rows, ...rest } = await readPage(
          db,
          caller,
          query.since,
          collection,
        );
        return sendJson(reply, pageJson(listJson(rows), rest));
      },
    );

    app.put(
      `/workspaces/:workspaceId/${collection}/:id`,
      {
        config: {
          described: {
            body: writeSchema.extend({
              ...collections[collection].fields,
              ...(collection === "team-scouts" && teamScoutApiFields),
            }),
          },
        },
        schema: {
          summary: `Save or delete one of the ${collection}`,
          params: params.extend({ id: idSchema }),
          response: {
            200: record.describe("The stored record."),
            409: record.describe("No field won: the server's copy."),
          },
        },
      },
      async ({ caller, params: { id }, body }, reply) => {
        const { won, json } = await putRecord(
          db,
          { ...actorOf(caller), collection, id, body },
          settings.workspaceBytes,
        );
        return sendJson(reply, json, won ? 200 : 409);
      },
    );
  }
}
