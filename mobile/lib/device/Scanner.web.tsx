import { useEffect, useRef, type ReactNode } from "react";
import type { ScannerProps } from "./Scanner.types";

// In a browser expo-camera looks only every 300 ms, which misses codes that change several times in that.

const fill = { width: "100%", height: "100%", objectFit: "cover" } as const;

/** Gives the codes in a picture, or null if the reader couldn't be loaded. */
type Reader = (picture: ImageData) => Promise<string[] | null>;

let running: Reader | undefined;

/** A worker reads the pictures, so that no code is missed while the page redraws. After a failure the next scan starts another. */
function startReader(): Reader {
  const worker = new Worker("/app/read-codes.js");
  const waiting: ((codes: string[] | null) => void)[] = [];
  let failed = false;
  function fail(): void {
    worker.terminate();
    failed = true;
    running = undefined;
    for (const answer of waiting) answer(null);
  }
  worker.onerror = fail;
  worker.onmessage = ({ data }) => (data ? waiting.shift()?.(data) : fail());
  return ({ data, width, height }) =>
    new Promise((answer) => {
      if (failed) return answer(null);
      waiting.push(answer);
      worker.postMessage({ data, width, height }, [data.buffer]);
    });
}

/** Loads the reader ahead of the tap on Receive. A failure shows then. */
export function prepareScanner(): void {
  running ??= startReader();
}

/** The square that the user sees. There is none while the camera starts, or while the page is hidden. */
function pictureOf(
  video: HTMLVideoElement,
  canvas: HTMLCanvasElement,
): ImageData | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const side = Math.min(width, height);
  if (side === 0) return undefined;
  if (canvas.height !== side) canvas.width = canvas.height = side;
  const context = canvas.getContext("2d", { willReadFrequently: true });
  try {
    context?.drawImage(video, (side - width) / 2, (side - height) / 2);
    return context?.getImageData(0, 0, side, side);
  } catch {
    return undefined;
  }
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
    const read = (running ??= startReader());
    const canvas = document.createElement("canvas");
    const stream = await camera;
    video.srcObject = stream;
    while (!signal.aborted) {
      if (!stream.active) throw new Error("The camera stopped.");
      const next = nextPicture(video);
      const picture = pictureOf(video, canvas);
      const codes = picture ? await read(picture) : [];
      if (!codes) throw new Error("The code reader couldn't be loaded.");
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
