import { readHandoverFile } from "@toolbox/rules/handover";
import { shippedSeasons } from "@toolbox/rules/season";
import { expect, test, vi } from "vitest";
import { testServer } from "../../../server/test/support";
import { newPhone } from "./test/phone";

const team = { teamNumber: 4321, teamName: "Gears" };

/** A captain on a server, and a helper who has scouted on the captain's invitation, with no account. */
async function invitedHelper() {
  const server = await testServer();
  const [captain, helper] = [await newPhone(server), await newPhone(server)];
  await captain.signUp();
  await captain.openWorkspace(await captain.createWorkspace(team));
  await helper.joinOnPhone(captain.invitation(), "Ana");
  await helper.scout(7);
  return { server, captain, helper, workspace: captain.session().workspace };
}

test("another server that lists our workspace's id gets none of the phone's work unasked", async () => {
  const { helper, workspace } = await invitedHelper();
  await helper.useAccount.update({ server: "https://other.example.org" });
  expect(helper.workOnPhoneFor(workspace).surely).toBe(false);
});

test("an invitation that names our team with another workspace's join code moves no work there", async () => {
  const { captain, helper } = await invitedHelper();
  const { joinCode } = await captain.createWorkspace(team);
  await helper.joinOnPhone({ ...captain.invitation(), joinCode }, "Ana");
  await helper.signUp();
  await expect(
    helper.connect(helper.onPhone()[0], await helper.joinWorkspace(joinCode)),
  ).rejects.toThrow("Ask for a new invitation");
  expect(helper.session().linked).toBe(false);
  expect(helper.all("match-scouts")).toHaveLength(1);
});

test("an old invitation doesn't take a phone back to the team's earlier season or join code", async () => {
  const { captain, helper, workspace } = await invitedHelper();
  const old = {
    ...captain.invitation(),
    madeAt: Date.now() - 86_400_000,
    joinCode: "OLDOLD",
  };
  old.sender.seasonId = shippedSeasons().find(
    ({ id }) => id !== workspace.seasonId,
  ).id;
  await helper.joinOnPhone(old, "Ana");
  const { seasonId, joinCode } = workspace;
  expect(helper.session().workspace).toMatchObject({ seasonId, joinCode });
});

test("a sign-in on a full phone never opens the last user's workspace after a restart", async () => {
  const { captain: tablet } = await invitedHelper();
  tablet.storage.full = true;
  await tablet.signOut().catch(() => {});
  await tablet.signUp();
  expect((await tablet.restart()).session()).toBeUndefined();
});

test("a workspace on the phone keeps a season that its server no longer has", async () => {
  const { helper } = await invitedHelper();
  const season = { ...shippedSeasons()[0], id: "scrimmage-2027" };
  await helper.useServerSeasons.update({ seasons: [season] });
  await helper.startOnPhone({ seasonId: season.id });
  await helper.signUp();
  await helper.fetchSeasons();
  await helper.scout(1);
  expect(helper.all("match-scouts")).toMatchObject([{ seasonId: season.id }]);
});

test("a new workspace that can't be listed takes up no room", async () => {
  const phone = await newPhone();
  await phone.startOnPhone(team);
  await phone.visitPit(100);
  const backup = readHandoverFile(await phone.backUp());
  const other = await newPhone();
  const { storage } = other;
  const records = () =>
    [...storage.data.keys()].filter((key) => key.includes("/records/"));
  storage.beforeWrite = () => (storage.full = records().length > 0);
  await expect(other.openAsNew(backup)).rejects.toThrow("storage");
  expect([records(), other.files.size]).toEqual([[], 0]);
});

test("a server that answers a sign-up with an earlier user's id gets nothing of theirs", async () => {
  const { server, captain } = await invitedHelper();
  const { user } = captain.session();
  await captain.signOutHere("Your sign-in has expired.");
  await captain.useAccount.update({ server: "https://other.example.org" });
  server.call = async () => ({ status: 201, body: { token: "any", user } });
  await expect(captain.signUp()).rejects.toThrow("isn’t new");
  expect(captain.useAccount.getState().workspaces).toEqual([]);
});

test("a backup whose share sheet was closed doesn't count as one", async () => {
  const phone = await newPhone();
  await phone.startOnPhone(team);
  vi.spyOn(await import("../device/files"), "shareFile").mockResolvedValueOnce(
    false,
  );
  const isNoted = () =>
    [...phone.storage.data.values()].join().includes("backedUpAt");
  await phone.backUp();
  expect(isNoted()).toBe(false);
  await phone.backUp();
  expect(isNoted()).toBe(true);
});
