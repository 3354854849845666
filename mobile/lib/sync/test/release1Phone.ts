import { teamScoutId } from "@toolbox/rules/records";
import { ownerOf, storageKeys } from "../../storage/keys";
import { memoryStorage } from "./device";

/** A phone that still runs release 1.0.0: it queues and sends writes of that shape, and keeps those that fail. */
export function release1Phone({ userId, api, workspace, newId, now }) {
  const storage = memoryStorage();
  const { seasonId } = workspace;
  const prefix = storageKeys.queue(ownerOf(userId, workspace.id));
  /** Each is JSON text that must be somewhere in the team's records at the end. */
  const written = [];

  function queue(name, id, fields, changed, value) {
    const key = `${String(now()).padStart(15, "0")}-${newId()}`;
    const base = Object.fromEntries(
      [...changed, "deleted"].map((unit) => [unit, null]),
    );
    const write = {
      ...fields,
      seasonId,
      deleted: false,
      base,
      updatedAt: new Date(now()).toISOString(),
    };
    storage.data.set(
      prefix + key,
      JSON.stringify({ kind: "write", key, name, id, write }),
    );
    written.push(JSON.stringify(value));
  }

  function pit() {
    const range = `older ${written.length}`;
    queue(
      "team-scouts",
      teamScoutId(workspace.id, 11),
      { teamNumber: 11, gameData: { [`older${written.length}`]: range } },
      ["teamNumber", `gameData.older${written.length}`],
      range,
    );
  }

  function lineup() {
    const red = [90_000 + written.length];
    const fields = {
      name: `Older ${written.length}`,
      lineup: [{ level: "practice", number: 1, red, blue: [22] }],
    };
    queue("competitions", newId(), fields, ["name", "lineup"], red);
  }

  async function sync() {
    for (const [key, text] of storage.data) {
      const { name, id, write } = JSON.parse(text);
      await api.put(workspace.id, name, id, write).then(
        () => storage.data.delete(key),
        () => {},
      );
    }
  }

  return { storage, written, jobs: [pit, lineup, sync] };
}
