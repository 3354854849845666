import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

export const readToken = (): Promise<string | null> => getItemAsync("token");
export const writeToken = (token: string | null): Promise<void> =>
  token === null ? deleteItemAsync("token") : setItemAsync("token", token);
