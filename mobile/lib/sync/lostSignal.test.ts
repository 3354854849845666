import { teamScoutId } from "@toolbox/rules/records";
import { expect, test } from "vitest";
import { ApiError } from "../api/errors";
import { pits, twoPhones } from "./test/team";

const noSignal = new ApiError(0, "unreachable", "Offline.");
const pitEdit = ({ workspace }, teamNumber) => ({
  name: pits,
  id: teamScoutId(workspace.id, teamNumber),
  change: { teamNumber },
});

test("with storage full, a batch that loses its signal halfway is finished when the signal is back", async () => {
  const { server, phone, team } = await twoPhones();
  phone.storage.full = true;
  phone.api.switches.refuse = (_name, id) => id !== team && noSignal;
  await expect(
    phone.engine.saveBatch([
      { name: pits, id: team, change: { deleted: true } },
      pitEdit(server, 1243),
    ]),
  ).rejects.toThrow();
  expect(phone.state().queue).toHaveLength(1);

  phone.api.switches.refuse = undefined;
  await phone.engine.sync();
  expect(server.records()).toMatchObject([
    { teamNumber: 1234, deleted: true },
    { teamNumber: 1243, deleted: false },
  ]);
});

test("recovery after a restore ends on a signal that drops every third page", async () => {
  const { server, phone } = await twoPhones({ pageSize: 2 });
  const add = (teams) =>
    phone.engine
      .saveBatch(teams.map((team) => pitEdit(server, team)))
      .then(phone.engine.sync);
  await add([1, 2, 3, 4, 5, 6, 7, 8, 9]);
  const restore = server.backUp();
  await add([10]);
  restore();

  let pages = 0;
  phone.api.switches.refuse = (name) => !name && ++pages % 3 === 0 && noSignal;
  for (let tries = 0; tries < 5; tries++) await phone.engine.sync();
  expect(server.records()).toHaveLength(11);
});

test("a recovery that a second restore overtakes starts again", async () => {
  const { server, phone } = await twoPhones({ pageSize: 1 });
  const restoreEarly = server.backUp();
  await phone.engine.saveBatch([1, 2, 3].map((team) => pitEdit(server, team)));
  await phone.engine.sync();
  server.backUp()();

  let pages = 0;
  phone.api.switches.refuse = (name) => !name && ++pages === 5 && noSignal;
  await phone.engine.sync();
  expect(phone.state().receiving).toEqual({ done: 3, left: 1 });
  restoreEarly();
  await phone.engine.sync();
  expect(server.records()).toHaveLength(4);
});
