import { seasonAtRevision, seasonShape } from "@toolbox/rules/season";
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
        querystring: z.object({
          revision: z.coerce
            .number()
            .int()
            .min(1)
            .default(1)
            .describe(
              "The newest revision of the Season record that the client reads. Later fields are left out.",
            ),
        }),
        response: { 200: z.array(seasonShape) },
      },
    },
    async ({ query }, reply) => {
      const seasons = [...(await currentSeasons(app.db)).values()];
      return sendJson(
        reply,
        JSON.stringify(
          seasons.map((season) => seasonAtRevision(season, query.revision)),
        ),
      );
    },
  );
}
