import { seasonSchema, type Season } from "@toolbox/rules/season";
import { z } from "zod";
import { call } from "./client";

export const listSeasons = (): Promise<Season[]> =>
  call(z.array(seasonSchema), { url: "/seasons" });
