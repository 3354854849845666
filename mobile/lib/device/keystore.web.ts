import { keyValue } from "./keyValue";

// A browser has no keystore.
const key = "v1/token";

export const readToken = (): Promise<string | null> => keyValue.get(key);
export const writeToken = (token: string | null): Promise<void> =>
  token === null ? keyValue.remove([key]) : keyValue.set([[key, token]]);
