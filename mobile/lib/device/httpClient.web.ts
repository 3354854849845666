import type { AxiosInstance, CreateAxiosDefaults } from "axios";
import { loadLater } from "./loadLater";

/** The first screen makes no call, so axios loads after it. */
export async function httpClient(
  defaults: CreateAxiosDefaults,
): Promise<AxiosInstance> {
  const axios = await loadLater(() => import("axios"));
  if (!axios) throw new Error("Part of the app hasn't downloaded yet.");
  return axios.create(defaults);
}
