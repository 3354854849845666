import { contentsOf, lineupEdits, mergeEdit } from "@toolbox/rules/competition";
import {
  fromQrFrames,
  selectCompetition,
  toQrFrames,
} from "@toolbox/rules/handover";
import { stations } from "@toolbox/rules/lineup";
import { crewOf, jobOf, planRota, withScoutAt } from "@toolbox/rules/rota";
import { shippedSeasons } from "@toolbox/rules/season";
import { afterMatches, simulateCompetition } from "@toolbox/rules/simulation";
import { v4 } from "uuid";
import { expect, test } from "vitest";
import { twoPhones } from "../../sync/test/team";
import { joinEdit, leaveEdits, rotaEdits } from "./edits";

const [season] = shippedSeasons();
const id = v4();
const contentsOn = (phone) =>
  contentsOf(phone.state().records, { seasonId: season.id, competitionId: id });
const crewOn = (phone) => crewOf(contentsOn(phone).competition);
const namesOn = (phone) => crewOn(phone).map(({ name }) => name);

async function makeRota(phone) {
  const { engine, state } = phone;
  await engine.save("competitions", id, { name: "Meet" });
  const lineup = afterMatches(
    simulateCompetition({ season, teams: 8 }).matches,
    0,
  );
  await engine.saveBatch([
    ...lineupEdits(state().records, id, lineup),
    ...["Ana", "Zoë", "李明"].map((name) => joinEdit(id, { name })),
  ]);
  const { matches } = contentsOn(phone);
  await engine.saveBatch(
    rotaEdits(matches, planRota({ season, matches, crew: crewOn(phone) })),
  );
}

test("two people's changes to the crew, and to one match's cells, all stay", async () => {
  const { phone, other, syncAll } = await twoPhones();
  await makeRota(phone);
  await syncAll();
  expect(jobOf(contentsOn(other).matches, 0, "李明").text).toMatch(
    /^You: Q1, \d+$/,
  );

  for (const [one, name, station] of [
    [phone, "Ben", stations[0]],
    [other, "Cal", stations[3]],
  ]) {
    const { matches } = contentsOn(one);
    await one.engine.saveBatch([
      joinEdit(id, { name }),
      joinEdit(id, { name: "Dee" }),
      ...rotaEdits(matches, [
        [matches[0], withScoutAt(matches[0], station, name)],
      ]),
    ]);
  }
  await other.engine.saveBatch(
    leaveEdits(other.state().records.competitions, id, "Ana"),
  );
  await syncAll();
  for (const one of [phone, other]) {
    expect(namesOn(one)).toEqual(["Ben", "Cal", "Dee", "Zoë", "李明"]);
    expect(contentsOn(one).matches[0].scouts).toMatchObject({
      red1: "Ben",
      blue2: "Cal",
    });
  }
});

test("a rota and its crew reach a phone with no signal by QR code", async () => {
  const { phone, other } = await twoPhones();
  await makeRota(phone);
  const sent = selectCompetition(
    phone.state().records,
    contentsOn(phone).competition,
  );
  await other.engine.receive(fromQrFrames(toQrFrames(sent)));
  const rotaOn = (one) => contentsOn(one).matches.map(({ scouts }) => scouts);
  expect(rotaOn(other)).toEqual(rotaOn(phone));
  expect(namesOn(other)).toEqual(["Ana", "Zoë", "李明"]);
});

test("merged competitions have both crews, and anyone can be taken off", async () => {
  const { phone } = await twoPhones();
  await makeRota(phone);
  const twin = v4();
  await phone.engine.save("competitions", twin, { name: "The meet" });
  const held = () => phone.state().records.competitions;
  await phone.engine.saveBatch([
    joinEdit(twin, { name: "Ben" }),
    mergeEdit(held().get(twin), held().get(id)),
  ]);
  expect(namesOn(phone)).toEqual(["Ana", "Ben", "Zoë", "李明"]);
  await phone.engine.saveBatch(leaveEdits(held(), id, "Ben"));
  expect(namesOn(phone)).not.toContain("Ben");
});
