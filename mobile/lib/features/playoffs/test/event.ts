import { contentsOf, lineupEdits, matchEdit } from "@toolbox/rules/competition";
import { addStepEdits, undoStepEdits } from "@toolbox/rules/playoffs";
import { competitionId, labelOf } from "@toolbox/rules/records";
import { vi } from "vitest";
import { phoneOn } from "../../../sync/test/device";
import { fakeServer, findSeason } from "../../../sync/test/fakeApi";
import { figuresOf } from "../../figures/figures";
import { keepBracket, mendsOf } from "../keepBracket";
import { selectionOf } from "../selection";

// The rest of that feature needs React Native.
vi.mock("../../drawPad", () => import("../../drawPad/planEdits"));

export const upTo = (count) => Array.from({ length: count }, (_, at) => at + 1);
export const scores = (red, blue) => ({
  red: { total: red },
  blue: { total: blue },
});
/** No two writes share a millisecond, so the later one always wins. */
const tick = () => vi.setSystemTime(Date.now() + 1000);

/** What the app does on one phone, with the bracket kept after each action. We are team 1. */
function appOn(phone, scope) {
  const { engine } = phone;
  const held = () => phone.state().records;
  const app = {
    engine,
    held,
    season: findSeason(scope.seasonId),
    queued: () => phone.state().queue.length,
    figures: () => figuresOf(app.season, contentsOf(held(), scope)),
    board: () => selectionOf(app.figures()),
    match: (label) =>
      contentsOf(held(), scope).matches.find((one) => labelOf(one) === label),
    /** "M1 1,5-4,8 10:0". */
    lineup: () =>
      app.figures().matches.map((match) => {
        const { red, blue, result } = match;
        const score = result ? ` ${result.red.total}:${result.blue.total}` : "";
        return `${labelOf(match)} ${red}-${blue}${score}`;
      }),
    overruled: () =>
      mendsOf(held(), app.figures()).flatMap((mend) => mend.overruled ?? []),
    clashes: () =>
      [...held().matches.values(), ...held().competitions.values()].flatMap(
        ({ deleted, conflicts = [] }) => (deleted ? [] : conflicts),
      ),
    async settle() {
      for (let before; before !== held();) {
        before = held();
        tick();
        await keepBracket(engine, app.figures(), 1);
      }
    },
    async save(edits) {
      tick();
      const undo = await engine.saveBatch(edits);
      await app.settle();
      return () => undo().then(app.settle);
    },
    edits: (make, step?) =>
      make(
        held().competitions,
        app.figures().contents.competition,
        app.board(),
        step,
      ),
    /** "accept 5, decline 6". */
    async tap(steps) {
      for (const [type, team] of steps.split(", ").map((one) => one.split(" ")))
        await app.save(app.edits(addStepEdits, { type, team: Number(team) }));
    },
    undo: () => app.save(app.edits(undoStepEdits)),
    enter: (label, red, blue) =>
      app.save([matchEdit(app.match(label), { result: scores(red, blue) })]),
    paste: (matches) =>
      app.save(lineupEdits(held(), scope.competitionId, matches)),
  };
  return app;
}

/** Two phones at one competition, on one clock. Unless `fields` says otherwise, teams 1 to 12 rank by number. */
export async function twoPhonesAt(fields = {}) {
  const server = fakeServer();
  const { seasonId } = server.workspace;
  const id = competitionId(seasonId, "Meet", "2027-01-09");
  const apps = [];
  while (apps.length < 2)
    apps.push(
      appOn(await phoneOn(server), {
        seasonId,
        competitionId: id,
      }),
    );
  const [ann, bob] = apps;
  /** Syncs until neither phone has anything more to send. */
  async function sync() {
    for (let round = 0; round < 8; round++) {
      const hadWork = ann.queued() + bob.queued() > 0;
      for (const app of [ann, bob, ann]) {
        await app.engine.sync();
        await app.settle();
      }
      if (!hadWork && ann.queued() + bob.queued() === 0) return;
    }
    throw new Error("The phones keep writing.");
  }
  const change = { name: "Meet", postedOrder: { teams: upTo(12) }, ...fields };
  await ann.save([{ name: "competitions", id, change }]);
  await sync();
  return { ann, bob, sync, id };
}
