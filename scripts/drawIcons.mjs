// Redraws every app icon from mobile/assets/icon.svg.
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const inApp = (path) =>
  fileURLToPath(new URL(`../mobile/${path}`, import.meta.url));
const whole = () => sharp(inApp("assets/icon.svg"));
const cropped = (margin, size) =>
  whole()
    .extract({
      left: margin,
      top: margin,
      width: 1024 - 2 * margin,
      height: 1024 - 2 * margin,
    })
    .resize(size);
const tile = (size) => cropped(140, size).flatten({ background: "#1f1f1f" });

await whole().toFile(inApp("assets/adaptive-icon.png"));
await tile(1024).toFile(inApp("assets/icon.png"));
await tile(512).toFile(inApp("public/icon-512.png"));
await tile(192).toFile(inApp("public/icon-192.png"));
await cropped(250, 96).toFile(inApp("assets/notification-icon.png"));
