import { Readable } from "node:stream";
import { describe, expect, test, vi } from "vitest";
import { resetPassword } from "../src/auth/accounts";
import { deleteAccount } from "../src/auth/deletion";
import { passwordMatches } from "../src/auth/passwords";
import { engines, password, testServer } from "./support";

vi.mock("../src/auth/passwords", { spy: true });

describe.each(engines)("on %s", (engine) => {
  test.each([
    ["deleted", (db, { id }) => deleteAccount(db, id)],
    ["reset", (db, { email }) => resetPassword(db, { email, password: "new" })],
  ])(
    "a sign-in fails if the account is %s while it is checked",
    async (_, change) => {
      const { app, call, signUp } = await testServer(engine);
      const user = await signUp();
      vi.mocked(passwordMatches).mockImplementationOnce(async () => {
        await change(app.db, user);
        return true;
      });
      const { body } = await call("POST", "/auth/login", {
        body: { email: user.email, password },
      });
      expect(body.code).toBe("wrong_credentials");
    },
  );

  test.each(["/workspaces", "/workspaces/join"])(
    "POST %s is signed out if the account is deleted while its body arrives",
    async (url) => {
      const { app, call, signUp, team } = await testServer(engine);
      const [{ joinCode }, user] = [(await team()).workspace, await signUp()];
      async function* slowly() {
        await deleteAccount(app.db, user.id);
        yield JSON.stringify({ teamNumber: 1, teamName: "Late", joinCode });
      }
      const { body } = await call("POST", url, {
        token: user.token,
        headers: { "content-type": "application/json" },
        payload: Readable.from(slowly()),
      });
      expect(body.code).toBe("signed_out");
    },
  );
});
