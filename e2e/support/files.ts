import { readFileSync } from "node:fs";

/** Presses `button`, and picks a file that holds `text`. */
export async function chooseFile(page, button, text) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: button }).click();
  await (
    await chooser
  ).setFiles({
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
