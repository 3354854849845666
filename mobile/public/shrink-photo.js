// The worker behind lib/device/shrinkPhoto.web.ts. It answers with a JPEG's bytes, or with nothing
// if the picture can't be read.
async function shrink({ photo, longEdge }) {
  const whole = await createImageBitmap(photo);
  const scale = Math.min(1, longEdge / Math.max(whole.width, whole.height));
  const [width, height] = [whole.width, whole.height].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  // Only the result gets a canvas: Safari can refuse one as large as the photo.
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  // A JPEG has no transparency, and would show it as black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(whole, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.8 });
  return jpeg.arrayBuffer();
}

self.onmessage = async ({ data }) =>
  self.postMessage(await shrink(data).catch(() => undefined));
