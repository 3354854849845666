import { create } from "zustand";

/**
 * The system reports a connection, or the server has just answered. The report alone is not enough:
 * where a browser has `navigator.connection`, netinfo ignores the `online` event.
 */
export const useConnected = create<boolean>(() => true);

let reported = true;

export function noteSystemReport(connected: boolean): void {
  reported = connected;
  useConnected.setState(connected, true);
}

export function noteCall(answered: boolean): void {
  if (!reported) useConnected.setState(answered, true);
}
