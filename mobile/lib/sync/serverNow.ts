import type { Engine } from "./types";

/** The time by the server's clock, as far as this phone knows it. For times that teammates' phones will read. */
export function serverNow({ store }: Engine): number {
  return Date.now() + store.getState().clockOffset;
}
