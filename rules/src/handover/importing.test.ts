import { expect, test } from "vitest";
import {
  intoWorkspace,
  invitationCodeIn,
  invitationLink,
  listRecords,
  olderVersions,
  onlyAdditions,
  readHandoverFile,
  readInvitation,
  selectCompetition,
  selectOwnWork,
  toHandoverFile,
} from ".";
import { demoRecords, demoTeam } from "../demo";
import {
  applyWrite,
  checkWholeRecord,
  writeForChange,
  writeForCopy,
} from "../merge";
import { collectionNames } from "../records";
import { shippedSeasons } from "../season";

const [season] = shippedSeasons();
const [here, there, captain] = [1, 2, 3].map(
  (n) => `7f0c7c1e-5a52-4c0b-9d53-0a6f6c3a1b1${n}`,
);
const now = Date.parse("2027-01-09T18:30:00Z");
const context = {
  workspaceId: here,
  userId: "me",
  seasonId: season.id,
  findSeason: () => season,
};
const sender = {
  ...demoTeam,
  id: there,
  seasonId: season.id,
  ownerId: captain,
};
const theirs = intoWorkspace(
  demoRecords({
    season,
    workspaceId: there,
    userId: "them",
    now,
    timeZone: "UTC",
  }),
  here,
);
const [competition] = theirs.competitions;
const [pit, secondPit] = theirs["team-scouts"];

function put(held, name, id, write) {
  held[name] = new Map(held[name]).set(
    id,
    applyWrite(name, held[name].get(id), write, { ...context, id }).record,
  );
}
function holding(
  bundle,
  held = Object.fromEntries(collectionNames.map((name) => [name, new Map()])),
) {
  for (const { name, record } of listRecords(bundle))
    put(held, name, record.id, writeForCopy(record));
  return held;
}
const edit = (held, name, id, change, at = now) =>
  put(
    held,
    name,
    id,
    writeForChange(
      name,
      held[name].get(id),
      change,
      new Date(at).toISOString(),
    ),
  );

test("another team's records fill gaps, and never overwrite, delete, move the team or bring picks or practice", () => {
  const held = holding({});
  const lastWeek = now - 7 * 86_400_000;
  edit(
    held,
    "team-scouts",
    pit.id,
    { teamNumber: pit.teamNumber, notes: "Ours" },
    lastWeek,
  );
  edit(
    held,
    "team-scouts",
    secondPit.id,
    { teamNumber: secondPit.teamNumber },
    lastWeek,
  );
  const sent = {
    ...theirs,
    "team-scouts": [pit, { ...secondPit, deleted: true }],
  };
  holding(onlyAdditions(held, sent), held);

  expect(held["team-scouts"].get(pit.id)).toMatchObject({
    notes: "Ours",
    drivetrain: pit.drivetrain,
  });
  expect(held["team-scouts"].get(pit.id).conflicts).toBeUndefined();
  expect(held["team-scouts"].get(secondPit.id).deleted).toBe(false);
  expect(held.competitions.get(competition.id).chosenAt).toBeUndefined();
  expect([held.picks.size, held["match-scouts"].size]).toEqual([0, 87]);
  expect(held["score-sheets"].size).toBe(0);
  expect(onlyAdditions(held, sent)).toEqual({});
});

test("nor do they overwrite an older value that was still on a teammate's phone", () => {
  const teammate = holding({});
  edit(
    teammate,
    "team-scouts",
    pit.id,
    { teamNumber: pit.teamNumber, notes: "Ours" },
    1e12,
  );
  holding(onlyAdditions(holding({}), { "team-scouts": [pit] }), teammate);
  expect(teammate["team-scouts"].get(pit.id).notes).toBe("Ours");
});

test("a backup's older versions are those that were deleted or changed since", () => {
  const held = holding(theirs);
  edit(held, "team-scouts", pit.id, { notes: "Newer" });
  edit(held, "team-scouts", secondPit.id, { deleted: true });
  edit(held, "competitions", competition.id, {
    chosenAt: new Date(now).toISOString(),
  });
  expect(
    olderVersions(held, theirs, () => season).map(({ units }) => units),
  ).toEqual([{ deleted: false }, { notes: pit.notes }]);
});

test("the whole competition has its plans and schedule, and a scout's work only enough of it to be placed", () => {
  const held = holding(theirs);
  for (const [id, startTime] of [
    [here, "2027-01-09T20:00:00Z"],
    [there, "2027-02-09T20:00:00Z"],
  ])
    edit(held, "scheduled-matches", id, {
      matchNumber: 1,
      alliance: "red",
      startTime,
    });
  expect(selectCompetition(held, competition)).toMatchObject({
    plans: theirs.plans,
    "scheduled-matches": [{ id: here }],
  });

  const [entry] = theirs["match-scouts"];
  edit(held, "match-scouts", entry.id, { comments: "Mine" });
  const mine = selectOwnWork(held, competition, ["me"], () => false);
  expect(listRecords(mine).map(({ record }) => record.id)).toEqual([
    entry.id,
    here,
    competition.id,
  ]);
  expect(mine.competitions[0].roster).toBeUndefined();
  expect(
    holding(mine, holding(theirs)).competitions.get(competition.id),
  ).toEqual(competition);
});

test("the quick check of a whole record agrees with the merge", () => {
  for (const entry of theirs["match-scouts"])
    expect(
      checkWholeRecord(
        "match-scouts",
        { ...entry, estimatedScore: 999, dismiss: [] },
        context,
      ),
    ).toEqual(entry);
  const [entry] = theirs["match-scouts"];
  for (const wrong of [
    { teamNumber: 0 },
    { events: [{ t: 1, period: "auto", key: "nothing" }] },
  ])
    expect(
      checkWholeRecord("match-scouts", { ...entry, ...wrong }, context),
    ).toBeUndefined();
});

test("a file brings its sender, seasons and photos, and is refused if any of it is lost", () => {
  const photos = new Map([
    [captain, Uint8Array.from({ length: 10_001 }, (_, at) => at * 7)],
  ]);
  const about = { sender, seasons: [season] };
  const file = toHandoverFile(theirs, about, photos);
  expect(readHandoverFile(file.replaceAll("\n", " \r\n"))).toMatchObject({
    ...about,
    records: theirs,
    photos,
  });
  for (const damaged of [
    file.slice(0, -100),
    file.slice(0, file.indexOf("PHOTO")),
    `${file.slice(0, -50)}A${file.slice(-50)}`,
  ])
    expect(() => readHandoverFile(damaged)).toThrow("damaged or cut short");
  expect(() => readHandoverFile([...file].join("\0"))).toThrow("UTF-16");
  expect(() => readHandoverFile("x".repeat(200_000_001))).toThrow("too large");
});

test("an invitation is found in a message, and a cut or newer one says so", () => {
  const invitation = {
    sender,
    server: "https://toolbox.example.org",
    joinCode: "CDFGHJ",
  };
  const link = invitationLink("roboticstoolbox://join?i=", {
    ...invitation,
    competition,
  });
  const code = invitationCodeIn(`Join us! ${link}. See you Saturday`);
  expect(readInvitation(code)).toMatchObject({
    ...invitation,
    competition: { id: competition.id, roster: {} },
  });
  expect(() => readInvitation(code.slice(0, -3))).toThrow("cut short");
  expect(() => readInvitation(`3${code.slice(1)}`)).toThrow("newer version");
  expect(invitationCodeIn("https://example.org/menu")).toBeUndefined();
});
