import { teamSchema } from "@toolbox/rules/api";
import { parseWholeNumber } from "@toolbox/rules/typed";
import { z } from "zod";

export const typedTeamSchema = z.object({
  teamNumber: z
    .string()
    .transform(parseWholeNumber)
    .pipe(teamSchema.shape.teamNumber),
  teamName: teamSchema.shape.teamName,
});
/** Only a server needs the name, so Connect asks for it. */
export const typedPhoneTeamSchema = typedTeamSchema.extend({
  teamName: z
    .string()
    .transform((name) => name.trim() || undefined)
    .pipe(teamSchema.shape.teamName.default("")),
});
export type TypedTeam = z.input<typeof typedTeamSchema>;
export type Team = z.output<typeof typedTeamSchema>;

export function typedTeamOf(team?: Team): TypedTeam {
  return {
    teamNumber: team?.teamNumber ? String(team.teamNumber) : "",
    teamName: team?.teamName ?? "",
  };
}

/** People paste the web app's address, or type only the host. */
export const typedServerSchema = z
  .string()
  .trim()
  .min(1, "Enter your team's server address.")
  .transform((typed) => typed.replace(/(\/app)?\/*$/, ""))
  .transform((address) =>
    /^https?:\/\//i.test(address) ? address : `https://${address}`,
  );
