import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { backup } from "../../../server/src/commands/backup";
import { restore } from "../../../server/src/commands/restore";
import { loseDatabase, testServer } from "../../../server/test/support";
import { memoryStorage } from "../sync/test/device";
import { address, matchNumbers, newPhone } from "./test/phone";

const team = { teamNumber: 4321, teamName: "Gears" };
const entriesOn = (phone) => matchNumbers(phone.all("match-scouts"));

/** Entry 1 is on both phones, 2 only on the member's and the server, and 3 only on the member's. Then the server goes back. */
async function afterRestore({ losesAccounts }) {
  const server = await testServer();
  const file = join(server.settings.dataDir, "backup.sqlite");
  const [captain, member] = [await newPhone(server), await newPhone(server)];
  if (losesAccounts) await backup(server.settings, file);
  await captain.signUp("captain@example.org");
  await member.signUp("member@example.org");
  if (!losesAccounts) await backup(server.settings, file);
  const workspace = await captain.createWorkspace(team);
  await captain.openWorkspace(workspace);
  await captain.scout(1);
  await captain.visitPit(100);
  await captain.sync();
  await member.openWorkspace(await member.joinWorkspace(workspace.joinCode));
  await member.scout(2);
  await member.sync();
  await member.scout(3);
  await loseDatabase(server.app.db);
  await restore(server.settings, file);
  return { server, captain, member, workspace };
}

/** What the screens do once the server has answered. */
async function findOut(phone) {
  await phone.sync();
  await expect
    .poll(
      () => phone.session()?.engine.store.getState().ended ?? !phone.session(),
    )
    .toBeTruthy();
  if (phone.session())
    return phone.unlink(phone.session().user, phone.session().workspace);
  await phone.unlinkLostAccounts();
  await phone.openOnPhone(phone.onPhone()[0]);
  await phone.signUp();
}

test.each([{ losesAccounts: false }, { losesAccounts: true }])(
  "after a restore (%j) the captain connects everything again, and a member's copy opens only once they are let in",
  async (options) => {
    const {
      server,
      captain,
      member,
      workspace: lost,
    } = await afterRestore(options);
    await findOut(captain);
    await findOut(member);
    expect([captain.session().linked, entriesOn(captain)]).toEqual([
      false,
      [1],
    ]);
    expect([member.session().linked, entriesOn(member)]).toEqual([false, [3]]);

    // Claiming the lost id gives the member nothing of the team's.
    await member.connect(
      member.onPhone()[0],
      await member.createWorkspace({ ...team, id: lost.id }),
    );
    expect(entriesOn(member)).toEqual([3]);

    const workspace = await captain.createWorkspace(team);
    await captain.connect(captain.onPhone()[0], workspace);
    await captain.sync();
    await member.connect(
      member.onPhone()[0],
      await member.joinWorkspace(workspace.joinCode),
    );
    for (const phone of [member, captain]) {
      await phone.sync();
      expect([entriesOn(phone), phone.onPhone()]).toEqual([[1, 2, 3], []]);
    }
    expect(
      await server.app.db.selectFrom("media").select("workspaceId").execute(),
    ).toEqual([{ workspaceId: workspace.id }]);
  },
);

test("nothing of someone who signed out passes to the next person, even with their email", async () => {
  const { captain: tablet } = await afterRestore({ losesAccounts: true });
  tablet.signal.on = false;
  await tablet.signOut();
  tablet.signal.on = true;
  await tablet.signUp("captain@example.org");
  await tablet.unlinkLostAccounts();
  await tablet.refreshWorkspaces();
  expect([tablet.onPhone(), tablet.useAccount.getState().workspaces]).toEqual([
    [],
    [],
  ]);
});

test.each([
  ["POST", "/auth/logout"],
  ["DELETE", "/auth/account"],
])(
  "after %s %s from elsewhere, the phone's records stay closed",
  async (method, url) => {
    const server = await testServer();
    const phone = await newPhone(server);
    await phone.signUp();
    await phone.openWorkspace(await phone.createWorkspace(team));
    await phone.scout(1);
    await server.call(method, url, { token: phone.storage.data.get("token") });
    await phone.sync();
    await phone.unlinkLostAccounts();
    expect([phone.session(), phone.onPhone()]).toEqual([undefined, []]);
  },
);

test("a removed member's draft keeps their words, and none of a teammate's", async () => {
  const server = await testServer();
  const { captain, workspace, path } = await server.team();
  const phone = await newPhone(server);
  await phone.signUp();
  await phone.openWorkspace(await phone.joinWorkspace(workspace.joinCode));
  await phone.sync();
  const { owner, user } = phone.session();
  const { data } = phone.storage;
  data.set(
    `v1/local/${owner}/unsaved/plans/1`,
    '{"draft":{"name":{"value":"Mine","replaced":"Theirs"}}}',
  );
  data.set(`v1/local/${owner}/member-names`, '{"names":{"1":"Theirs"}}');
  await captain.call("DELETE", `${path}/members/${user.id}`);
  await phone.closeWorkspace();
  await phone.refreshWorkspaces();
  await expect
    .poll(() => [...data.values()].join().match(/Mine|Theirs/g))
    .toEqual(["Mine"]);
});

test.each(["workspace", "account", "account, made again"])(
  "a first-release phone whose server had lost its %s loses nothing",
  async (lost) => {
    const stored = JSON.parse(
      readFileSync("fixtures/release-1/phone.json", "utf8"),
    );
    const { user, workspaces } = stored["v1/account"];
    const storageOf = (text) =>
      memoryStorage(
        new Map([
          ["token", "old"],
          ...Object.entries(JSON.parse(text)).map(([key, value]) => [
            key,
            JSON.stringify(value),
          ]),
        ]),
      );
    const countsOn = (phone) =>
      Object.values(phone.state().records).map(({ size }) => size);
    const untouched = await newPhone(
      undefined,
      storageOf(JSON.stringify(stored)),
    );

    const server = await testServer();
    const account = await server.signUp(user.email);
    if (lost === "account") {
      stored["v1/account"] = { workspaces: [] };
      stored[`v1/former/${user.id}`] = { server: address, user, workspaces };
    } else
      stored[`v1/${user.id}/${workspaces[0].id}/position`].ended = "forgotten";
    let text = JSON.stringify(stored);
    if (lost !== "account") text = text.replaceAll(user.id, account.id);
    // That release moved the data to the new account, which the workspace didn't know as its captain.
    if (lost === "account, made again")
      text = text.replace(
        `"ownerId":"${account.id}"`,
        `"ownerId":"${user.id}"`,
      );
    const storage = storageOf(text);
    storage.data.set("token", account.token);
    const phone = await newPhone(server, storage);

    if (lost === "account") await phone.unlinkLostAccounts().then(phone.signUp);
    else await findOut(phone);
    const [unlinked] = phone.onPhone();
    const { reclaimable } = await phone.positionOf(unlinked.owner);
    const id = reclaimable && unlinked.workspace.id;
    await phone.connect(unlinked, await phone.createWorkspace({ ...team, id }));
    await phone.sync();
    expect([phone.state().queue, phone.onPhone()]).toEqual([[], []]);
    expect(countsOn(phone)).toEqual(countsOn(untouched));
  },
);
