import { readHandoverFile } from "@toolbox/rules/handover";
import { teamScoutId } from "@toolbox/rules/records";
import { shippedSeasons } from "@toolbox/rules/season";
import { expect, test } from "vitest";
import { testServer } from "../../../server/test/support";
import { matchNumbers, newPhone } from "./test/phone";

const team = { teamNumber: 4321, teamName: "Gears" };

async function captainAtMeet(server?) {
  const captain = await newPhone(server);
  await captain.startOnPhone(team);
  await captain.scoutAs(captain.session(), "Cap");
  await captain.arriveAt("Meet");
  return captain;
}

test.each([[[0, 1, 2]], [[2, 1, 0]], [[1, 0, 2]]])(
  "three phones that ran a competition by QR connect in the order %j, one twice: every record arrives once, with its author and photo",
  async (order) => {
    const server = await testServer();
    const captain = await captainAtMeet(server);
    const phones = [captain, await newPhone(server), await newPhone(server)];
    await phones[1].joinOnPhone(captain.invitation(), "Ana");
    await phones[2].joinOnPhone(captain.invitation(), "Ben");
    const authors = phones.map((phone) => phone.session().user.id);
    for (const [at, phone] of phones.entries()) {
      await phone.scout(at + 1);
      await phone.visitPit(100 + at);
      await captain.scan(phone.showCodes("mine"));
    }
    for (const scout of phones.slice(1)) {
      const own = scout.showCodes("mine");
      await scout.scan(captain.showCodes("competition"));
      expect(matchNumbers(scout.all("match-scouts"))).toEqual([1, 2, 3]);
      expect(scout.showCodes("mine").join().length).toBe(own.join().length);
    }

    let workspace;
    for (const at of order) {
      const phone = phones[at];
      const backup = await phone.backUp();
      await phone.signUp();
      workspace = await (workspace
        ? phone.joinWorkspace(workspace.joinCode)
        : phone.createWorkspace(team));
      await phone.connect(phone.onPhone()[0], workspace);
      await phone.sync();
      if (at !== 1) continue;
      await phone.openAsNew(readHandoverFile(backup));
      const { counts } = await phone.connect(phone.onPhone()[0], workspace);
      expect(counts.added).toBe(0);
    }

    const newcomer = await newPhone(server);
    await newcomer.signUp();
    await newcomer.openWorkspace(
      await newcomer.joinWorkspace(workspace.joinCode),
    );
    for (const phone of [...phones, newcomer]) {
      await phone.sync();
      expect([phone.onPhone(), phone.state().queue]).toEqual([[], []]);
      const [{ id: competitionId }, ...others] = phone.all("competitions");
      expect(others).toEqual([]);
      expect(
        phone.all("match-scouts").sort((a, b) => a.matchNumber - b.matchNumber),
      ).toMatchObject(
        ["Cap", "Ana", "Ben"].map((scoutName, at) => ({
          scoutName,
          competitionId,
          createdBy: authors[at],
        })),
      );
      expect(
        phone.all("team-scouts").sort((a, b) => a.teamNumber - b.teamNumber),
      ).toMatchObject(
        authors.map((createdBy, at) => ({
          createdBy,
          id: teamScoutId(workspace.id, 100 + at),
        })),
      );
    }
    const token = newcomer.storage.data.get("token");
    for (const { photoUrl, conflicts } of newcomer.all("team-scouts")) {
      expect(conflicts).toBeUndefined();
      expect(await server.call("GET", photoUrl, { token })).toMatchObject({
        status: 200,
      });
    }
  },
);

test("an invitation is enough with no signal, and a later account takes the work along", async () => {
  const server = await testServer();
  const [captain, helper] = [await newPhone(server), await newPhone(server)];
  await captain.signUp();
  await captain.openWorkspace(await captain.createWorkspace(team));
  await captain.arriveAt("Meet");
  helper.signal.on = false;
  await helper.joinOnPhone(captain.invitation(), "Ana");
  await helper.joinOnPhone(captain.invitation(), "Ana");
  await helper.scout(7);
  expect(helper.state().queue).toEqual([]);

  helper.signal.on = true;
  await helper.signUp();
  const joined = await helper.joinWorkspace(
    helper.onPhone()[0].workspace.joinCode,
  );
  const { unlinked, surely } = helper.workOnPhoneFor(joined);
  expect(surely).toBe(true);
  await helper.connect(unlinked, joined);
  await helper.sync();
  expect(helper.onPhone()).toEqual([]);

  // The entry has reached the server, but not the captain.
  await captain.scan(helper.showCodes("mine"));
  expect(captain.all("match-scouts")).toMatchObject([
    { scoutName: "Ana", competitionId: captain.all("competitions")[0].id },
  ]);
});

test("connecting that is cut off at any write can be done again, and brings drafts along", async () => {
  const server = await testServer();
  let phone = await captainAtMeet(server);
  await phone.scout(1);
  await phone.visitPit(100);
  const { owner, workspace: old } = phone.session();
  const draftKey = (at, { id }) =>
    `v1/local/${at}/unsaved/team-scouts/${teamScoutId(id, 100)}`;
  phone.storage.data.set(
    draftKey(owner, old),
    JSON.stringify({ id: teamScoutId(old.id, 100), draft: {} }),
  );
  await phone.signUp();
  const workspace = await phone.createWorkspace(team);

  let tries = 0;
  for (; phone.onPhone().length > 0; phone = await phone.restart()) {
    let writesLeft = tries++;
    await new Promise((ended) => {
      // A phone that dies finishes no further write.
      for (const verb of ["set", "remove"]) {
        const write = phone.storage[verb];
        phone.storage[verb] = (given) =>
          writesLeft-- > 0 ? write(given) : new Promise(ended);
      }
      phone.connect(phone.onPhone()[0], workspace).then(ended);
    });
  }
  expect(tries).toBeGreaterThan(4);
  await phone.sync();
  expect(phone.state().queue).toEqual([]);
  const onServer = await server.app.db
    .selectFrom("records")
    .select("id")
    .where("collection", "=", "match-scouts")
    .execute();
  expect(onServer).toHaveLength(1);
  expect(phone.all("match-scouts")).toMatchObject(onServer);
  expect(
    await server.app.db.selectFrom("media").select("id").execute(),
  ).toHaveLength(1);
  expect(
    phone.storage.data.get(draftKey(phone.session().owner, workspace)),
  ).toContain(teamScoutId(workspace.id, 100));
});

test("a backup that finds the phone full changes nothing, and then opens with its photo", async () => {
  const captain = await captainAtMeet();
  await captain.visitPit(100, { notes: "Fast" });
  const backup = readHandoverFile(await captain.backUp());
  const other = await newPhone();
  await other.startOnPhone();
  other.storage.full = true;
  await expect(other.importInto(other.session(), backup)).rejects.toThrow();
  expect([other.all("team-scouts"), other.files.size]).toEqual([[], 0]);

  other.storage.full = false;
  await other.importInto(other.session(), backup);
  const again = await other.restart();
  expect(again.all("team-scouts")).toMatchObject([
    { notes: "Fast", id: teamScoutId(again.session().workspace.id, 100) },
  ]);
  expect(again.files).toEqual(captain.files);
  expect((await again.importInto(again.session(), backup)).counts).toEqual({
    added: 0,
    updated: 0,
    unchanged: 2,
  });
});

test("a season that the app doesn't ship comes with the whole competition, and is asked for otherwise", async () => {
  const server = await testServer();
  const season = {
    ...shippedSeasons()[0],
    id: "scrimmage-2027",
    name: "Scrimmage",
  };
  const captain = await newPhone();
  await captain.usePhone.update({ seasons: [season] });
  await captain.startOnPhone({ ...team, seasonId: season.id });
  await captain.arriveAt("Meet");
  await captain.scout(1);

  let other = await newPhone(server);
  await expect(other.joinOnPhone(captain.invitation(), "Ana")).rejects.toThrow(
    "lacks the team’s season",
  );
  await other.startOnPhone();
  await expect(other.scan(captain.showCodes("mine"))).rejects.toThrow(
    "scrimmage-2027, which this phone lacks",
  );
  await other.scan(captain.showCodes("competition"));
  other = await other.restart();
  expect(other.usePhone.getState().seasons).toEqual([season]);

  await other.signUp();
  await expect(
    other.connect(other.onPhone()[0], await other.createWorkspace(team)),
  ).rejects.toThrow("Scrimmage, which your server lacks");
  expect(other.all("match-scouts")).toHaveLength(1);
});
