import { randomUUID } from "node:crypto";
import { currentCompetition } from "@toolbox/rules/competition";
import {
  createFrameReader,
  invitationCodeIn,
  invitationLink,
  readInvitation,
} from "@toolbox/rules/handover";
import { competitionId, teamScoutId } from "@toolbox/rules/records";
import { onTestFinished, vi } from "vitest";
import { password, smallPhoto } from "../../../../server/test/support";
import { memoryStorage } from "../../sync/test/device";

export const address = "https://toolbox.example.org";

/** The app below its screens, with storage and photos of its own. Its calls go to `server`, in this process. */
export async function newPhone(
  server?,
  storage = memoryStorage(),
  files = new Map(),
) {
  const shared = [];
  const signal = { on: true };
  const httpClient = ({ headers }) => ({
    async request({ method = "GET", url, params, data }) {
      if (!signal.on) throw new Error("No signal");
      const { status, body } = await server.call(
        method,
        params?.since ? `${url}?since=${params.since}` : url,
        { headers, [data instanceof FormData ? "payload" : "body"]: data },
      );
      return { status, data: body };
    },
  });
  const device = {
    keyValue: { keyValue: storage },
    haptics: { allowHaptics() {} },
    serverAddress: { builtInServer: address },
    httpClient: { httpClient: async (defaults) => httpClient(defaults) },
    files: { shareFile: async (_name, _type, text) => shared.push(text) },
    pickText: {},
    keystore: {
      readToken: () => storage.get("token"),
      writeToken: async (token) => storage.data.set("token", token),
    },
    photoStore: {
      photoPart: async (id) => files.has(id) && new Blob([files.get(id)]),
      photoFiles: {
        list: async () => [...files.keys()],
        read: async (id) => files.get(id),
        write: async (id, bytes) => files.set(id, new Uint8Array(bytes)),
        remove: async (ids) => ids.forEach((id) => files.delete(id)),
      },
    },
  };
  vi.resetModules();
  for (const [name, module] of Object.entries(device))
    vi.doMock(`../../device/${name}`, () => module);
  const app = {
    ...(await import("../../api/auth")),
    ...(await import("../../api/workspaces")),
    ...(await import("../../features/handover/backup")),
    ...(await import("../../features/handover/openAsNew")),
    ...(await import("../../features/handover/outgoing")),
    ...(await import("../../features/invitation/accept")),
    ...(await import("../../storage/account")),
    ...(await import("../../storage/phone")),
    ...(await import("../../storage/seasons")),
    ...(await import("../account")),
    ...(await import("../connect")),
    ...(await import("../endedAccess")),
    ...(await import("../fetchSeasons")),
    ...(await import("../importing")),
    ...(await import("../phoneWorkspaces")),
    ...(await import("../session")),
    ...(await import("../unlink")),
  };
  await app.startSession();
  const session = () => app.useSession.getState().open;
  await session()?.engine.load();
  const state = () => session().engine.store.getState();
  const competition = () =>
    currentCompetition(
      state().records.competitions,
      session().workspace.seasonId,
    );
  onTestFinished(() => session()?.engine.close());

  return {
    ...app,
    storage,
    files,
    signal,
    session,
    state,
    all: (name) => [...state().records[name].values()],
    onPhone: () => app.usePhone.getState().workspaces,
    sync: () => session().engine.sync(),
    restart: () => newPhone(server, memoryStorage(storage.data), files),
    signUp: async (email = `${randomUUID()}@example.org`) =>
      app.signIn("signup", { email, password }),
    backUp: () => app.saveBackup(session()).then(() => shared.pop()),
    arriveAt: (name) =>
      session().engine.save(
        "competitions",
        competitionId(session().workspace.seasonId, name, "2027-01-09"),
        {
          name,
          chosenAt: new Date().toISOString(),
        },
      ),
    invitation() {
      const { workspace, linked } = session();
      const link = invitationLink(`${address}/app/join#`, {
        sender: workspace,
        madeAt: Date.now(),
        competition: competition(),
        ...(linked && { server: address, joinCode: workspace.joinCode }),
      });
      return readInvitation(invitationCodeIn(link));
    },
    scout: (matchNumber) =>
      session().engine.save("match-scouts", randomUUID(), {
        matchNumber,
        teamNumber: 1234,
        alliance: "red",
        competitionId: competition()?.id,
        scoutName: session().user.displayName,
      }),
    async visitPit(teamNumber, fields = {}) {
      const photoId = randomUUID();
      files.set(photoId, new Uint8Array(smallPhoto));
      await session().engine.saveBatch([
        {
          name: "team-scouts",
          id: teamScoutId(session().workspace.id, teamNumber),
          change: { teamNumber, photoUrl: `/media/${photoId}`, ...fields },
          photoIds: [photoId],
        },
      ]);
    },
    showCodes: (scope) =>
      app.codesFor(
        session().workspace,
        app.recordsToSend(session(), state(), scope, competition()),
        scope,
      ),
    scan: (codes, options?) =>
      app.importInto(
        session(),
        codes.map(createFrameReader()).at(-1).open(),
        options,
      ),
  };
}

export const matchNumbers = (entries) =>
  entries.map(({ matchNumber }) => matchNumber).sort((a, b) => a - b);
