import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { now, smallPhoto, testServer } from "./support";

// A client that sends whole records under ids of its own, and knows none of the optional fields.

test("a record syncs while its photo is still a local file, and the photo follows", async () => {
  const { team, upload } = await testServer();
  const { captain, path } = await team();
  const url = `${path}/team-scouts/${randomUUID()}`;
  async function put(photoUrl, later) {
    const { status, body } = await captain.call("PUT", url, {
      teamNumber: 1234,
      photoUrl,
      updatedAt: now(later),
    });
    return [status, body.photoUrl];
  }
  expect(await put("file:///cache/1.jpg", 0)).toEqual([200, undefined]);
  const photo = (await upload(captain, {}, smallPhoto)).body;
  expect(await put(photo.url, 1000)).toEqual([200, photo.url]);
  expect(await put("file:///cache/2.jpg", 2000)).toEqual([200, photo.url]);
  expect((await captain.call("GET", photo.url)).status).toBe(200);

  await captain.call("POST", "/workspaces", { teamNumber: 1, teamName: "B" });
  expect((await upload(captain, {}, smallPhoto)).body.message).toBe(
    "workspaceId: say which workspace the photo is for.",
  );
});

test("an author that is not a user's id becomes the sender", async () => {
  const { captain, path } = await (await testServer()).team();
  const { body } = await captain.call("PUT", `${path}/plans/${randomUUID()}`, {
    name: "Plan A",
    createdBy: captain.email,
    updatedBy: "Ada L",
    updatedAt: now(),
  });
  expect(body).toMatchObject({ createdBy: captain.id, updatedBy: captain.id });
});

test("since may be empty, or carry a zone with its + unescaped", async () => {
  const { captain, path } = await (await testServer()).team();
  const { body: plan } = await captain.call(
    "PUT",
    `${path}/plans/${randomUUID()}`,
    { name: "Plan A", updatedAt: now() },
  );
  const after = async (since) =>
    (await captain.call("GET", `${path}/plans?since=${since}`)).body;
  expect((await after("")).items).toEqual([plan]);
  expect((await after(plan.syncedAt.replace("Z", "+01:00"))).items).toEqual([
    plan,
  ]);
  expect((await after(plan.syncedAt.replace("Z", "+00:00"))).items).toEqual([]);
  expect((await after("yesterday")).message).toBe(
    "since: Use an ISO time such as 2027-01-09T16:30:00.000Z.",
  );
});
