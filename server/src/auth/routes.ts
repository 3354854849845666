import { signedInSchema, signInSchema, signUpSchema } from "@toolbox/rules/api";
import { noContent } from "../http/json";
import { refund, spend, type Bucket } from "../http/rateLimit";
import type { App } from "../http/types";
import { deleteAccount, signIn, signUp } from "./accounts";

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
    async ({ body, ip }) => {
      await spend(db, [["signUpByAddress", ip]]);
      return signUp(db, body);
    },
  );

  app.post(
    "/auth/login",
    { config, schema: { summary: "Sign in", body: signInSchema, response } },
    async ({ body, ip }) => {
      // Narrowest first, so that one guesser can't use up the account's or the venue's allowance.
      const buckets: Bucket[] = [
        ["signInByEmailAndAddress", body.email, ip],
        ["signInByEmail", body.email],
        ["signInByAddress", ip],
      ];
      await spend(db, buckets);
      const signedIn = await signIn(db, body);
      await refund(db, buckets);
      return signedIn;
    },
  );

  app.post(
    "/auth/logout",
    { schema: { summary: "End this sign-in", response: noContent } },
    async ({ caller }, reply) => {
      await db
        .deleteFrom("sessions")
        .where("tokenHash", "=", caller.tokenHash)
        .execute();
      return reply.code(204).send();
    },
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
