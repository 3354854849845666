import {
  matchNumberSchema,
  recordSchemas,
  typedTeamNumber,
} from "@toolbox/rules/records";
import { parseWholeNumber } from "@toolbox/rules/typed";
import { z } from "zod";

export const formSchema = recordSchemas["match-scouts"]
  .pick({
    level: true,
    play: true,
    alliance: true,
    competitionId: true,
    events: true,
    comments: true,
    startPosition: true,
    driverRating: true,
    defenseRating: true,
    startedAt: true,
    endedAt: true,
    didNothingMore: true,
    unfinished: true,
    noShow: true,
    training: true,
  })
  .extend({
    matchNumber: z.string().transform(parseWholeNumber).pipe(matchNumberSchema),
    teamNumber: typedTeamNumber,
  });
export type EntryFields = z.output<typeof formSchema>;

export const labels = {
  comments: "Comments",
  events: "Events",
  matchNumber: "Match number",
  teamNumber: "Team number",
};
