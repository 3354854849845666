import { useEffect, useRef, type ReactNode } from "react";
import type { ReaderOptions } from "zxing-wasm/reader";
import { loadLater } from "./loadLater";
import type { ScannerProps } from "./Scanner.types";

// In a browser expo-camera looks only every 300 ms, which misses codes that change several times in that.

const fill = { width: "100%", height: "100%", objectFit: "cover" } as const;

/** Left alone, the reader fetches its WebAssembly from a CDN. The build ships a copy. */
const overrides = { locateFile: (name: string) => `/app/${name}` };

/** Our codes are black on white and come one at a time. Looking for anything else would cost the next one. */
const options: ReaderOptions = {
  formats: ["QRCode"],
  textMode: "Plain",
  maxNumberOfSymbols: 1,
  tryHarder: false,
  tryInvert: false,
  tryRotate: false,
};

/** Gives the codes in the square that the user sees. */
type Reader = (video: HTMLVideoElement) => Promise<string[]>;

async function openReader(): Promise<Reader> {
  const zxing = await loadLater(() => import("zxing-wasm/reader"));
  if (!zxing) throw new Error("The code reader couldn't be loaded.");
  await zxing
    .prepareZXingModule({ overrides, fireImmediately: true })
    .catch((error: unknown) => {
      // Otherwise it remembers the failure.
      zxing.purgeZXingModule();
      throw error;
    });
  const canvas = document.createElement("canvas");
  const context = canvas.getContext("2d", { willReadFrequently: true })!;
  return async (video) => {
    const { videoWidth: width, videoHeight: height } = video;
    const side = Math.min(width, height);
    if (canvas.width !== side) canvas.width = canvas.height = side;
    context.drawImage(video, (side - width) / 2, (side - height) / 2);
    const found = await zxing.readBarcodes(
      context.getImageData(0, 0, side, side),
      options,
    );
    return found.map(({ text }) => text);
  };
}

/** Loads the reader ahead of the tap on Receive. A failure shows then. */
export function prepareScanner(): void {
  openReader().catch(() => undefined);
}

/** A hidden page gets no pictures, so it waits only so long. */
function nextPicture(video: HTMLVideoElement): Promise<unknown> {
  return new Promise((resolve) => {
    const asked = video.requestVideoFrameCallback?.(resolve);
    setTimeout(resolve, asked ? 200 : 30);
  });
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
      const next = nextPicture(video);
      // There is no picture while the camera starts, or while the page is hidden.
      const codes = await reader(video).catch(() => []);
      if (!signal.aborted) codes.forEach((code) => onCode(code));
      await next;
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
