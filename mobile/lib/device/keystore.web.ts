import { disk } from "../storage/disk";

export const readToken = (): Promise<string | null> => disk.get("v1/token");
export const writeToken = (token: string | null): Promise<void> =>
  token === null ? disk.remove(["v1/token"]) : disk.set([["v1/token", token]]);
