import type { BarcodeDetector } from "barcode-detector/ponyfill";
import { useEffect, useRef, type ReactNode } from "react";
import type { ScannerProps } from "./Scanner.types";

// In a browser expo-camera looks only every 300 ms, which misses codes that change every 250 ms.
const restMs = 30;
const fill = { width: "100%", height: "100%", objectFit: "cover" } as const;

/** Left alone, the reader fetches its WebAssembly from a CDN. The build ships a copy. */
const overrides = { locateFile: (name: string) => `/app/${name}` };

async function openReader(): Promise<BarcodeDetector> {
  const { BarcodeDetector, prepareZXingModule } =
    await import("barcode-detector/ponyfill");
  await prepareZXingModule({ overrides, fireImmediately: true });
  return new BarcodeDetector({ formats: ["qr_code"] });
}

/** The codes in the square that the user sees. */
async function codesIn(
  video: HTMLVideoElement,
  reader: BarcodeDetector,
): Promise<string[]> {
  const { videoWidth: width, videoHeight: height } = video;
  const side = Math.min(width, height);
  const picture = await createImageBitmap(
    video,
    (width - side) / 2,
    (height - side) / 2,
    side,
    side,
  );
  try {
    return (await reader.detect(picture)).map(({ rawValue }) => rawValue);
  } finally {
    picture.close();
  }
}

async function scan(
  video: HTMLVideoElement,
  onCode: ScannerProps["onCode"],
  signal: AbortSignal,
): Promise<void> {
  // Phones settle for 640 by 480 unless asked, which is too coarse for a full code at arm's length.
  const camera = navigator.mediaDevices.getUserMedia({
    video: { facingMode: "environment", width: 1280, height: 720 },
  });
  try {
    const [stream, reader] = await Promise.all([camera, openReader()]);
    video.srcObject = stream;
    while (!signal.aborted) {
      if (!stream.active) throw new Error("The camera stopped.");
      // There is no picture while the camera starts, or while the page is hidden.
      const codes = await codesIn(video, reader).catch(() => []);
      if (!signal.aborted) codes.forEach((code) => onCode(code));
      await new Promise((resolve) => setTimeout(resolve, restMs));
    }
  } finally {
    for (const track of (await camera).getTracks()) track.stop();
  }
}

export function Scanner({ onCode, onUnavailable }: ScannerProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const leaving = new AbortController();
    if (video.current)
      scan(video.current, onCode, leaving.signal).catch(onUnavailable);
    return () => leaving.abort();
  }, [onCode, onUnavailable]);
  return (
    <video ref={video} aria-hidden autoPlay muted playsInline style={fill} />
  );
}
