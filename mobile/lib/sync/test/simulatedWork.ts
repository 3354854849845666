import {
  competitionsOf,
  currentCompetition,
  lineupEdits,
  nextChoiceTime,
} from "@toolbox/rules/competition";
import { readUnit } from "@toolbox/rules/merge";
import { competitionId, matchId, teamScoutId } from "@toolbox/rules/records";

const pitFields = ["notes", "autoNotes", "location", "photoUrl"];
const matchTeams = "red+blue+surrogates";

/**
 * What people do in the simulation. Every value is written only once, so at the end `lost` can look
 * for each that nobody knowingly replaced.
 */
export function simulatedWork({ random, pick, newId, workspaceId }) {
  const written = [];
  const replaced = new Set();
  let serial = 0;
  const held = (phone, name) => [...phone.state().records[name].values()];

  /** Opens a form and saves one value. `fixed` must hold at the end too. */
  async function type(
    phone,
    name,
    id,
    unit,
    fixed,
    value = `typed ${serial++}`,
  ) {
    const photoIds = unit === "photoUrl" ? [newId()] : [];
    if (photoIds[0]) value = `/media/${photoIds[0]}`;
    const seen = readUnit(phone.get(name, id) ?? {}, unit);
    const seasonId = phone.seasonId();
    // A teammate's edit, or another season, may arrive while the form is open.
    if (random() < 0.2) await phone.engine.sync();
    replaced.add(JSON.stringify(seen));
    for (const photoId of photoIds) phone.files.add(photoId);
    await phone.engine.saveBatch([
      {
        name,
        id,
        seasonId,
        photoIds,
        change: { ...fixed, deleted: false },
        units: { [unit]: value },
        replaced: { [unit]: seen },
      },
    ]);
    written.push({ name, id, unit, value, fixed });
  }

  function pit(
    phone,
    unit = pick([...pitFields, `answers.${phone.seasonId()}.range`]),
  ) {
    const teamNumber = pick([11, 22, 33]);
    return type(
      phone,
      "team-scouts",
      teamScoutId(workspaceId, teamNumber),
      unit,
      { teamNumber },
    );
  }

  function entry(phone) {
    const seasonId = phone.seasonId();
    const competition = currentCompetition(
      phone.state().records.competitions,
      seasonId,
    );
    return type(phone, "match-scouts", newId(), "comments", {
      teamNumber: 11,
      matchNumber: 1,
      alliance: "red",
      seasonId,
      ...(competition && { competitionId: competition.id }),
    });
  }

  function switchCompetition(phone) {
    const [seasonId, name, date] = [
      phone.seasonId(),
      pick(["Meet", "Qualifier"]),
      "2027-01-09",
    ];
    const chosenAt = nextChoiceTime(
      phone.state().records.competitions,
      seasonId,
      phone.now(),
    );
    return phone.engine.save(
      "competitions",
      competitionId(seasonId, name, date),
      { name, date, chosenAt },
    );
  }

  async function lineup(phone) {
    const { records } = phone.state();
    const competition = pick(
      competitionsOf(records.competitions, phone.seasonId()),
    );
    if (!competition) return switchCompetition(phone);
    const matches = pick([[1], [2], [1, 2, 3]]).map((number) => ({
      level: "qualification",
      number,
      red: [100 + serial++],
      blue: [22],
    }));
    const idOf = (match) => matchId(competition.id, match);
    for (const match of matches)
      replaced.add(
        JSON.stringify(
          readUnit(phone.get("matches", idOf(match)) ?? {}, matchTeams),
        ),
      );
    await phone.engine.saveBatch(lineupEdits(records, competition.id, matches));
    for (const match of matches)
      written.push({
        name: "matches",
        id: idOf(match),
        unit: matchTeams,
        value: readUnit(match, matchTeams),
      });
  }

  function result(phone) {
    const match = pick(held(phone, "matches"));
    const value = { red: { total: serial++ }, blue: { total: 0 } };
    return match
      ? type(phone, "matches", match.id, "result", {}, value)
      : lineup(phone);
  }

  const planId = newId();
  async function draw(phone) {
    const strokes = [...(phone.get("plans", planId)?.strokes ?? [])];
    if (random() < 0.3) replaced.add(JSON.stringify(strokes.pop()?.points));
    const points = [[serial++ / 10_000, 0]];
    strokes.push({ color: "#ff0000", width: 2, points });
    await phone.engine.save(
      "plans",
      planId,
      { name: "Plan", strokes },
      phone.get("plans", planId) ?? null,
    );
    written.push({ name: "plans", id: planId, value: points });
  }

  function deleteOrSwap(phone) {
    const team = pick(held(phone, "team-scouts"));
    const clash = pick(team?.conflicts ?? []);
    if (clash)
      return phone.engine.resolveClash("team-scouts", team.id, clash.id, "use");
    return team && phone.engine.remove("team-scouts", team.id);
  }

  function handOver(from, to) {
    const { records, unsent } = from.state();
    const all = random() < 0.3;
    const lists = Object.entries(records).map(([name, byId]) => [
      name,
      [...byId.values()].filter(({ id }) => all || unsent.has(id)),
    ]);
    return to.engine.receive(Object.fromEntries(lists));
  }

  /** What the next release's app might write: a field and a collection that this one doesn't declare. */
  const newerWork = (phone) =>
    random() < 0.5
      ? pit(phone, "battery")
      : type(phone, "awards", newId(), "prize", {});

  function lost(phone) {
    return written.filter(({ name, id, unit, value, fixed = {} }) => {
      const record = phone.get(name, id) ?? {};
      const versions = unit
        ? [
            readUnit(record, unit),
            ...(record.conflicts ?? []).map((clash) => clash.value),
          ]
        : (record.strokes ?? []).map(({ points }) => points);
      const text = JSON.stringify(value);
      return (
        Object.entries(fixed).some(([field, kept]) => record[field] !== kept) ||
        !(
          replaced.has(text) ||
          versions.some((version) => JSON.stringify(version) === text)
        )
      );
    });
  }

  return {
    jobs: [
      pit,
      pit,
      pit,
      entry,
      switchCompetition,
      lineup,
      result,
      draw,
      deleteOrSwap,
    ],
    pit,
    handOver,
    newerWork,
    written,
    lost,
  };
}
