import { recordSchemas, type MatchScout } from "@toolbox/rules/records";

export const formSchema = recordSchemas["match-scouts"].pick({
  level: true,
  matchNumber: true,
  teamNumber: true,
  alliance: true,
  competitionId: true,
  events: true,
  comments: true,
  startPosition: true,
  driverRating: true,
  defenseRating: true,
  endedAt: true,
  unfinished: true,
  noShow: true,
  training: true,
});
export type EntryFields = Pick<MatchScout, keyof typeof formSchema.shape>;
