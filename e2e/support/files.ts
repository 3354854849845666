import { readFileSync } from "node:fs";
import sharp from "sharp";

/** Presses `button`, and picks `file`: a path, or a name with a type and bytes. */
export async function choose(page, button, file) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: button }).click();
  await (await chooser).setFiles(file);
}

/** Presses `button`, and picks a file that holds `text`. */
export function chooseFile(page, button, text) {
  return choose(page, button, {
    name: "file.txt",
    mimeType: "text/plain",
    buffer: Buffer.from(text),
  });
}

/** Presses `button`, and reads the file that it saves. */
export async function download(page, button) {
  const started = page.waitForEvent("download");
  await page.getByRole("button", { name: button }).click();
  return readFileSync(await (await started).path(), "utf8");
}

/** Picks a plain picture in the pit form. */
export async function pickPhoto(page, width, height) {
  const buffer = await sharp({
    create: { width, height, channels: 3, background: "teal" },
  })
    .jpeg()
    .toBuffer();
  await choose(page, /from the library/, {
    name: "robot.jpg",
    mimeType: "image/jpeg",
    buffer,
  });
}

/** Picks a picture, and waits for it to show. */
export async function choosePhoto(page, width, height) {
  await pickPhoto(page, width, height);
  await page.getByAltText("Robot photo").waitFor({ state: "attached" });
}
