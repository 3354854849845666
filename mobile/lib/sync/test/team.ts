import { teamScoutId } from "@toolbox/rules/records";
import { ApiError } from "../../api/errors";
import { phoneOn } from "./device";
import { fakeServer } from "./fakeApi";

export const pits = "team-scouts";

/** Two phones that have both synced team 1234's pit record, which `other` wrote. */
export async function twoPhones(options?) {
  const server = fakeServer(options);
  const [phone, other] = [await phoneOn(server), await phoneOn(server)];
  const team = teamScoutId(server.workspace.id, 1234);
  await other.engine.save(pits, team, {
    teamNumber: 1234,
    notes: "Their notes",
    location: "Their town",
  });
  /** Afterwards the server and both phones have all that either had. */
  async function syncAll() {
    for (const { engine } of [other, phone, other]) await engine.sync();
  }
  await syncAll();
  return { server, phone, other, team, syncAll };
}

/** Syncs once against a server that refuses every write to `name`. */
export async function syncRefused({ api, engine }, name, status = 422) {
  api.switches.refuse = (sent) =>
    sent === name && new ApiError(status, "refused", "No.");
  await engine.sync();
  api.switches.refuse = undefined;
}

export const storedText = ({ storage }) => [...storage.data.values()].join();
