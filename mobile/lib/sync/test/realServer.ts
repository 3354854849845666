import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { backup } from "../../../../server/src/commands/backup";
import { restore } from "../../../../server/src/commands/restore";
import {
  loseDatabase,
  smallPhoto,
  testServer,
} from "../../../../server/test/support";
import { ApiError } from "../../api/errors";
import { servedChangesSchema, servedRecordSchema } from "../../api/served";

function accepted({ status, body }) {
  if (status !== 200 && status !== 409)
    throw new ApiError(status, body.code, body.message, body.epoch);
  return body;
}

/** The real server behind the fake's interface. */
export async function realServer(engine) {
  const { app, settings, upload, signUp, team } = await testServer(engine);
  const { captain, workspace, path } = await team();
  const users = new Map();

  async function admit(userId) {
    const [{ joinCode }] = (await captain.call("GET", "/workspaces")).body;
    accepted(
      await users.get(userId).call("POST", "/workspaces/join", { joinCode }),
    );
  }
  async function stranger() {
    const user = await signUp();
    users.set(user.id, user);
    const call = async (schema, ...request) =>
      schema.parse(accepted(await user.call(...request)));
    const api = {
      put: (_, name, id, write) =>
        call(servedRecordSchema, "PUT", `${path}/${name}/${id}`, write),
      changes: (_, since) =>
        call(
          servedChangesSchema,
          "GET",
          `${path}/changes${since ? `?since=${since}` : ""}`,
        ),
      downloadPhoto: async () => {},
      uploadPhoto: async (workspaceId, id) =>
        accepted(await upload(user, { id, workspaceId }, smallPhoto)),
    };
    return { userId: user.id, api };
  }

  return {
    workspace,
    stranger,
    admit,
    async join() {
      const member = await stranger();
      await admit(member.userId);
      return member;
    },
    removeMember: (userId) =>
      captain.call("DELETE", `${path}/members/${userId}`),
    switchSeason: async (seasonId) =>
      accepted(await captain.call("PATCH", path, { seasonId })),
    deleteWorkspace: () => captain.call("DELETE", path),
    photos: async () =>
      (await app.db.selectFrom("media").select("id").execute()).map(
        ({ id }) => id,
      ),
    async backUp() {
      const file = join(settings.dataDir, `${randomUUID()}.sqlite`);
      await backup(settings, file);
      return () => loseDatabase(app.db).then(() => restore(settings, file));
    },
  };
}
