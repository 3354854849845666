import {
  readServedSeasons,
  seasonRevision,
  type Season,
} from "@toolbox/rules/season";
import { z } from "zod";
import { call } from "./client";

export const listSeasons = (): Promise<Season[]> =>
  call(z.array(z.unknown()).transform(readServedSeasons), {
    url: "/seasons",
    params: { revision: seasonRevision },
  });
