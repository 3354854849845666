import { randomUUID } from "node:crypto";
import { teamScoutId } from "@toolbox/rules/records";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { sweep } from "../src/housekeeping";
import { engines, now, smallPhoto, pullAll, testServer } from "./support";

describe.each(engines)("photos on %s", (engine) => {
  test("a photo goes after 30 days unused, and is asked for if a write needs it later", async () => {
    const server = await testServer(engine);
    const { captain, workspace, path } = await server.team();
    const names =
      "replaced current otherVersion deleted late usedAgain tooLate".split(" ");
    const ids = Object.fromEntries(names.map((name) => [name, randomUUID()]));
    for (const id of Object.values(ids))
      await server.upload(
        captain,
        { id, workspaceId: workspace.id },
        smallPhoto,
      );
    let later = 0;
    const show = (teamNumber, name, extra) =>
      captain.call(
        "PUT",
        `${path}/team-scouts/${teamScoutId(workspace.id, teamNumber)}`,
        {
          teamNumber,
          photoUrl: name && `/media/${ids[name]}`,
          updatedAt: now((later += 1000)),
          ...extra,
        },
      );
    async function goneAfter(days) {
      await sweep(server.app.db, Date.now() + days * 86_400_000);
      const gone = [];
      for (const name of names)
        if ((await captain.call("GET", `/media/${ids[name]}`)).status === 404)
          gone.push(name);
      return gone;
    }

    await show(1, "replaced");
    await show(1, "otherVersion");
    await show(1, "current", { base: { photoUrl: null } });
    await show(2, "deleted", { deleted: true });
    expect(await goneAfter(0)).toEqual([]);
    await show(3, "late");
    await show(4, "usedAgain");
    expect(await goneAfter(29)).toEqual([]);
    await show(4, null);
    expect(await goneAfter(31)).toEqual(["replaced", "tooLate"]);
    expect(await goneAfter(62)).toEqual(["replaced", "usedAgain", "tooLate"]);

    const sizes = async (table) =>
      (await server.app.db.selectFrom(table).select("bytes").execute()).reduce(
        (sum, { bytes }) => sum + bytes,
        0,
      );
    expect(await sizes("workspaces")).toBe(
      (await sizes("media")) + (await sizes("records")),
    );
    const { pages, cursor } = await pullAll(captain, path);
    expect(pages[0].missingPhotos).toBeUndefined();
    await show(5, "tooLate");
    expect(
      (await pullAll(captain, path, cursor)).pages[0].missingPhotos,
    ).toEqual([ids.tooLate]);
  });

  test("a photo is turned upright, capped, stripped of its location and stored once", async () => {
    const server = await testServer(engine);
    const { captain, workspace } = await server.team();
    const photo = await sharp({
      create: { width: 3200, height: 800, channels: 3, background: "red" },
    })
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "43/1 5/1 0/1" } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const fields = { id: randomUUID(), workspaceId: workspace.id };
    for (let tries = 0; tries < 2; tries++)
      expect((await server.upload(captain, fields, photo)).body).toEqual({
        id: fields.id,
        url: `/media/${fields.id}`,
      });
    const { bytes } = await captain.call("GET", `/media/${fields.id}`);
    const { width, height, exif } = await sharp(bytes).metadata();
    expect([width, height, exif]).toEqual([400, 1600, undefined]);
    expect(
      await server.app.db.selectFrom("workspaces").select("bytes").execute(),
    ).toEqual([{ bytes: bytes.length }]);
    const svg =
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const [file, code] of [
      [svg, "not_a_photo"],
      ["", "not_a_photo"],
      [Buffer.alloc(15_000_001), "too_large"],
    ])
      expect((await server.upload(captain, fields, file)).body.code).toBe(code);
  });
});
