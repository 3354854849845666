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

/** Collects each code that `page` draws, and puts them before the camera at 4 a second. */
export async function filmCodes(page): Promise<void> {
  const code = page.getByRole("img", { name: "Hand-over code" });
  await code.waitFor();
  const [label = "1"] = await page.getByText(/codes in turn/).allTextContents();
  const drawn = await code.evaluate(async (element, total) => {
    const seen = new Set();
    while (seen.size < total) {
      seen.add(
        new XMLSerializer().serializeToString(element.querySelector("svg")),
      );
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
    return [...seen];
  }, parseInt(label));

  const [width, height] = [640, 480];
  const film = [
    Buffer.from(`YUV4MPEG2 W${width} H${height} F4:1 Ip A1:1 C420jpeg\n`),
  ];
  // As with a real hand and screen, each loop has its own distance and first code.
  for (const [loop, side] of [460, 430, 400].entries()) {
    for (const svg of [...drawn.slice(loop), ...drawn.slice(0, loop)]) {
      const input = Buffer.from(svg.replace(/"100%"/g, `"${side}"`));
      const grey = await sharp({
        create: { width, height, channels: 3, background: "white" },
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
  }
  writeFileSync(filmPath, Buffer.concat(film));
}
