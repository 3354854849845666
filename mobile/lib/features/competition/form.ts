import { dayOf } from "@toolbox/rules/competition";
import { recordSchemas } from "@toolbox/rules/records";
import { z } from "zod";
import type { DraftKind } from "../../editing/types";

const { name, tier, timeZone } = recordSchemas.competitions.shape;
export const detailsSchema = z.object({
  name,
  date: z.iso.date("Choose the competition’s first day."),
  tier: tier.unwrap(),
  timeZone,
});
export type Details = z.infer<typeof detailsSchema>;

export const competitionDraft: DraftKind<
  "competitions",
  Details & { weAreThere?: boolean }
> = {
  name: "competitions",
  blank: { name: "", date: "", tier: "regular" },
  valuesOf: (competition) => ({
    name: competition.name,
    date: dayOf(competition),
    tier: competition.tier,
    timeZone: competition.timeZone,
  }),
};
