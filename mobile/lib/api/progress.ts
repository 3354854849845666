const quietLimitMs = 15_000;
/** 16 kbit/s: a third of the weakest signal that the app is made for, which calls share. */
const slowestBytesPerMs = 2;
/** The server gives up on a request's body after this long. */
const longestDrainMs = 120_000;

type Progress = {
  signal: AbortSignal;
  /** `bytes` of the request have been sent in all. */
  sent(bytes: number): void;
  received(): void;
};

/**
 * Runs a transfer, and aborts it once it has made no progress for `limitMs`. XHR's own timeout
 * counts the whole call, in browsers and on Android, so a large transfer could never end on a weak signal.
 */
export async function whileProgressing<Result>(
  transfer: (progress: Progress) => Promise<Result>,
  limitMs = quietLimitMs,
): Promise<Result> {
  const controller = new AbortController();
  const began = Date.now();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let ended = false;
  function waitAgain(extraMs: number): void {
    clearTimeout(timer);
    if (!ended) timer = setTimeout(() => controller.abort(), limitMs + extraMs);
  }
  waitAgain(0);
  try {
    return await transfer({
      signal: controller.signal,
      // Bytes count as sent once the system has buffered them. A whole photo can fit in that
      // buffer, and nothing is reported while it drains.
      sent(bytes) {
        const drainMs = began + bytes / slowestBytesPerMs - Date.now();
        waitAgain(Math.min(Math.max(drainMs, 0), longestDrainMs));
      },
      received: () => waitAgain(0),
    });
  } finally {
    ended = true;
    clearTimeout(timer);
  }
}
