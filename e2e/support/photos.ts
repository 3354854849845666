import { test } from "@playwright/test";
import sharp from "sharp";

/** The path of a photo as a phone held upright saves it: 24 megapixels on their side, with a mark that says so. */
export async function uprightPhoto() {
  const path = test.info().outputPath("robot.jpg");
  await sharp({
    create: { width: 6000, height: 4000, channels: 3, background: "teal" },
  })
    .withMetadata({ orientation: 6 })
    .toFile(path);
  return path;
}

/** That photo once the app has shrunk it. */
export const shrunkSize = [1067, 1600];

/** The size of the robot photo on screen. It runs in the page. */
export function shownPhotoSize() {
  const image = [...document.images].findLast(({ alt }) =>
    alt.startsWith("Robot photo"),
  );
  // The words on screen explain a failure.
  return image
    ? [image.naturalWidth, image.naturalHeight]
    : document.body.innerText;
}
