import { seasonShape } from "@toolbox/rules/season";
import { z } from "zod";
import { sendJson } from "../http/json";
import type { App } from "../http/types";
import { currentSeasons } from "./store";

export async function seasonRoutes(app: App): Promise<void> {
  app.get(
    "/seasons",
    {
      schema: {
        summary: "List the seasons",
        response: { 200: z.array(seasonShape) },
      },
    },
    async (_request, reply) =>
      sendJson(
        reply,
        JSON.stringify([...(await currentSeasons(app.db)).values()]),
      ),
  );
}
