import { lineupEdits, matchesAt } from "@toolbox/rules/competition";
import { competitionId } from "@toolbox/rules/records";
import { expect, test } from "vitest";
import { phoneOn } from "../../sync/test/device";
import { fakeServer } from "../../sync/test/fakeApi";

test("one phone pastes 34 matches, an offline one types the first, and all 34 stay", async () => {
  const server = fakeServer();
  const { seasonId } = server.workspace;
  const meet = { name: "Meet", date: "2027-01-09" };
  const id = competitionId(seasonId, meet.name, meet.date);
  const typed = {
    level: "qualification",
    number: 1,
    red: [1, 2],
    blue: [3, 4],
  };
  const pasted = Array.from({ length: 34 }, (_, at) => ({
    ...typed,
    number: at + 1,
    time: "11:00",
  }));
  const phones = [];
  for (const matches of [pasted, [typed]]) {
    const phone = await phoneOn(server);
    await phone.engine.save("competitions", id, meet);
    await phone.engine.saveBatch(
      lineupEdits(phone.state().records, id, matches),
    );
    phones.push(phone);
  }
  for (const phone of [...phones, ...phones]) await phone.engine.sync();
  for (const phone of phones)
    expect(
      matchesAt(phone.state().records, { seasonId, competitionId: id }),
    ).toMatchObject(pasted);
});
