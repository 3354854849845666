import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { v5 } from "uuid";
import { loadDemo } from "./support/demo";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";
import { endEarly, save, tap } from "./support/scouting";

test("a link opens the robot's card with its photo, and a reload keeps what was changed since", async ({
  server,
  captain,
  page,
}) => {
  const records = await loadDemo(captain);
  const match = records.matches.at(-1);
  const [team, partner] = match.blue;
  const [id, body] = [randomUUID(), new FormData()];
  const photo = sharp({
    create: { width: 400, height: 300, channels: 3, background: "teal" },
  });
  body.append("id", id);
  body.append("workspaceId", captain.workspace.id);
  body.append("file", new Blob([await photo.jpeg().toBuffer()]));
  const headers = { authorization: `Bearer ${captain.token}` };
  await fetch(`${server.url}/media`, { method: "POST", headers, body });
  await captain.put(
    "team-scouts",
    { teamNumber: team, photoUrl: `/media/${id}` },
    v5(String(team), captain.workspace.id),
  );

  await page.setViewportSize(smallPhone);
  await captain.open(`/scout?match=${match.id}&team=${team}`);
  await expect(page.getByText(`Q${match.number} · Blue 1`)).toBeVisible();
  await expect(page.getByLabel("Robot photo")).toBeInViewport({ ratio: 1 });
  await page.getByRole("radio", { name: String(partner) }).click();
  await doubleText(page);
  await captain.reload();
  await expect(page.getByText(`Q${match.number} · Blue 2`)).toBeVisible();
  await tap(page, "More options");
  await expectUsable(page, "the unfolded set-up");
  await tap(page, "Scout this match");
  await tap(page, "Start match");
  await endEarly(page);
  await save(page);
  await expect(page.getByLabel("This entry as a QR code")).toBeInViewport({
    ratio: 1,
  });
});
