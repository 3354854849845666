// A named import runs when it is first used. The default one would run at launch.
import { create, type AxiosInstance, type CreateAxiosDefaults } from "axios";

export async function httpClient(
  defaults: CreateAxiosDefaults,
): Promise<AxiosInstance> {
  return create(defaults);
}
