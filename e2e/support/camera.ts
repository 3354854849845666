import { writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { launchOptions } from "../../scripts/browser.mjs";

export const filmPath = join(tmpdir(), `toolbox-camera-${process.pid}.y4m`);

/** Chromium plays the film as its camera, and reads the file anew each time the camera starts. */
export const withFakeCamera = {
  ...launchOptions,
  args: [
    ...launchOptions.args,
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${filmPath}`,
  ],
};

/** As many of the codes that `page` draws as a reader needs, as SVG. */
export async function watchCodes(
  page,
  name = "Hand-over code",
): Promise<string[]> {
  const code = page.getByRole("img", { name });
  await code.waitFor();
  const [label = "1"] = await page.getByText(/codes in turn/).allTextContents();
  return code.evaluate(async (element, total) => {
    const seen = new Set();
    while (seen.size < total) {
      seen.add(
        new XMLSerializer().serializeToString(element.querySelector("svg")),
      );
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
    return [...seen];
  }, parseInt(label));
}

/** Puts codes before the camera, at the 10 a second that the app shows them. */
export async function filmCodes(drawn: string[]): Promise<void> {
  const [width, height, side] = [1280, 720, 520];
  const film = [
    Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\n`),
  ];
  for (const svg of drawn) {
    // As a hand holds a phone: a little askew and out of focus, against the app's dark page.
    const input = await sharp(Buffer.from(svg.replace(/"100%"/g, `"${side}"`)))
      .flatten({ background: "#dddddd" })
      .rotate(6, { background: "#1f1f1f" })
      .blur(0.8)
      .toBuffer();
    const grey = await sharp({
      create: { width, height, channels: 3, background: "#1f1f1f" },
    })
      .composite([{ input }])
      .extractChannel(0)
      .raw()
      .toBuffer();
    film.push(
      Buffer.from("FRAME\n"),
      grey,
      Buffer.alloc((width * height) / 2, 128),
    );
  }
  writeFileSync(filmPath, Buffer.concat(film));
}

/** Puts codes before the camera, and presses the button that starts it. */
export async function scanCodes(page, codes, name) {
  await filmCodes(codes);
  await page.context().grantPermissions(["camera"]);
  await page.getByRole("button", { name, exact: true }).click();
}
