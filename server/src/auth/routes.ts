import { setImmediate } from "node:timers/promises";
import {
  accountFateSchema,
  accountSchema,
  nameChangeSchema,
  passwordChangeSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
  userSchema,
} from "@toolbox/rules/api";
import { idSchema } from "@toolbox/rules/records";
import pLimit from "p-limit";
import { z } from "zod";
import { noContent } from "../http/json";
import { limitFailures, spend, type Bucket } from "../http/rateLimit";
import type { App } from "../http/types";
import { changePassword, readUser, rename, signIn, signUp } from "./accounts";
import { deleteAccount, fateOfAccount, listCaptaincies } from "./deletion";
import { endSessions } from "./sessions";

const twoAtATime = pLimit(2);

/** A crowd that signs in together waits here, which leaves threads and time for everyone's polls. */
function inPasswordQueue<Result>(work: () => Promise<Result>): Promise<Result> {
  return twoAtATime(async () => {
    // SQLite's calls never yield, so a run of refused tries would otherwise hold up the rest.
    await setImmediate();
    return work();
  });
}

export async function authRoutes(app: App): Promise<void> {
  const { db } = app;
  const config = { access: "public" } as const;
  const response = { 200: signedInSchema };

  app.post(
    "/auth/signup",
    {
      config,
      schema: { summary: "Create an account", body: signUpSchema, response },
    },
    ({ body, ip }) =>
      inPasswordQueue(async () => {
        await spend(db, [["signUpByAddress", ip]]);
        return signUp(db, body);
      }),
  );

  app.post(
    "/auth/login",
    { config, schema: { summary: "Sign in", body: signInSchema, response } },
    ({ body, ip }) => {
      // Narrowest first, so that one guesser can't use up the account's or the venue's allowance.
      const buckets: Bucket[] = [
        ["signInByEmailAndAddress", body.email, ip],
        ["signInByEmail", body.email],
        ["signInByAddress", ip],
      ];
      return inPasswordQueue(() =>
        limitFailures(db, buckets, () => signIn(db, body)),
      );
    },
  );

  app.get(
    "/auth/accounts/:userId",
    {
      config,
      schema: {
        summary: "Whether the server has lost an account",
        params: z.object({ userId: idSchema }),
        response: { 200: accountFateSchema },
      },
    },
    ({ params }) => fateOfAccount(db, params.userId),
  );

  app.post(
    "/auth/logout",
    { schema: { summary: "End this sign-in", response: noContent } },
    async ({ caller }, reply) => {
      await endSessions(db, "signedOut", (session) =>
        session("tokenHash", "=", caller.tokenHash),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    "/auth/password",
    {
      schema: {
        summary: "Change your password, and end your other sign-ins",
        body: passwordChangeSchema,
        response: noContent,
      },
    },
    async ({ caller, body }, reply) => {
      await inPasswordQueue(() =>
        limitFailures(db, [["passwordByUser", caller.userId]], () =>
          changePassword(db, caller, body),
        ),
      );
      return reply.code(204).send();
    },
  );

  app.get(
    "/auth/account",
    {
      schema: {
        summary: "Your account, and who would take over its workspaces",
        response: { 200: accountSchema },
      },
    },
    async ({ caller }) => {
      const { id, email, displayName } = await readUser(db, caller.userId);
      return {
        user: { id, email, displayName },
        captainOf: await listCaptaincies(db, id),
      };
    },
  );

  app.patch(
    "/auth/account",
    {
      schema: {
        summary: "Change your name",
        body: nameChangeSchema,
        response: { 200: userSchema },
      },
    },
    ({ caller, body }) => rename(db, caller.userId, body.displayName),
  );

  app.delete(
    "/auth/account",
    { schema: { summary: "Delete your account", response: noContent } },
    async ({ caller }, reply) => {
      await deleteAccount(db, caller.userId);
      return reply.code(204).send();
    },
  );
}
