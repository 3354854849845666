import { z } from "zod";
import { idSchema, teamNumberSchema, timeSchema } from "../records";
import { seasonIdSchema } from "../season";

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  epoch: z
    .string()
    .optional()
    .describe(
      "With `not_member` and `workspace_deleted`. If it has changed, a restore may be the cause.",
    ),
});

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email("Enter an email address such as name@school.org."));
const nameText = z
  .string()
  .trim()
  .regex(/^[^\u0000-\u001f]*$/, "Use one line of plain text.");
const passwordText = z.string().max(200, "Use at most 200 characters.");
const passwordSchema = passwordText.min(8, "Use at least 8 characters.");

const displayNameText = nameText.max(60, "Use at most 60 characters.");

export const signUpSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  displayName: displayNameText.optional(),
});
export const signInSchema = z.object({
  email: emailSchema,
  password: passwordText.min(1, "Enter your password."),
});
export const nameChangeSchema = z.object({
  displayName: displayNameText.min(1, "Enter your name."),
});
export const passwordChangeSchema = z.object({
  currentPassword: passwordText.min(1, "Enter your current password."),
  newPassword: passwordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
});
export const signedInSchema = z.object({
  token: z.string(),
  user: userSchema,
  epoch: z
    .string()
    .optional()
    .describe("Changes with each restore from a backup."),
});
export const accountFateSchema = z.object({
  lost: z
    .boolean()
    .describe(
      "The server neither has the account nor knows that it was deleted.",
    ),
  epoch: z.string(),
});
export type AccountFate = z.infer<typeof accountFateSchema>;
export type User = z.infer<typeof userSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;

/**
 * No vowels, so that a code spells no word. It also leaves out both halves of 0/O, 1/I/L, 2/Z, 5/S
 * and 8/B, and 6, which passes for G.
 */
export const joinCodeAlphabet = "CDFGHJKMNPQRTVWX3479";

const teamNameSchema = nameText
  .min(1, "Enter your team's name.")
  .max(100, "Use at most 100 characters.");
export const teamSchema = z.object({
  teamNumber: teamNumberSchema,
  teamName: teamNameSchema,
  seasonId: seasonIdSchema.optional(),
});
export const newWorkspaceSchema = teamSchema.extend({
  id: z
    .uuid("An id is a UUID.")
    .toLowerCase()
    .optional()
    .describe("Made by the client, so that the call can be repeated."),
});
export const workspacePatchSchema = teamSchema.partial().extend({
  ownerId: idSchema
    .optional()
    .describe("Hands the captain's role to this member."),
});
export const joinSchema = z.object({
  joinCode: z
    .string()
    .max(40)
    .overwrite((code) => code.replace(/[\s-]/g, "").toUpperCase())
    .length(6, "A join code has 6 characters."),
});

export const workspaceSchema = z.object({
  id: idSchema,
  teamNumber: z.int(),
  teamName: z.string(),
  joinCode: z.string(),
  ownerId: idSchema.describe("The captain."),
  seasonId: z.string(),
  createdAt: timeSchema,
});
export const memberSchema = z.object({
  workspaceId: idSchema,
  userId: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: z.enum(["captain", "member"]),
  joinedAt: timeSchema,
});
export const accountSchema = z.object({
  user: userSchema,
  captainOf: z.array(
    z.object({
      workspace: workspaceSchema,
      nextCaptain: memberSchema
        .optional()
        .describe(
          "Takes over if this account is deleted. With nobody to do so, the workspace is deleted too.",
        ),
    }),
  ),
});
export type Account = z.infer<typeof accountSchema>;
export type Workspace = z.infer<typeof workspaceSchema>;
export type NewWorkspace = z.infer<typeof newWorkspaceSchema>;
export type WorkspacePatch = z.infer<typeof workspacePatchSchema>;
export type Member = z.infer<typeof memberSchema>;
