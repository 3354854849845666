import { errorSchema } from "@toolbox/rules/api";
// A named import runs when it is first used. The default one would run at launch.
import { create, type AxiosRequestConfig } from "axios";
import type { z } from "zod";
import { builtInServer } from "../device/serverAddress";
import { useAccount } from "../storage/account";
import { ApiError } from "./errors";

let bearer: { token: string; onRefused(reason: string): void } | undefined;

export function setBearer(next: typeof bearer): void {
  bearer = next;
}

export function serverUrl(): string {
  return useAccount.getState().server ?? builtInServer;
}

export function authHeaders(): Record<string, string> {
  return bearer ? { Authorization: `Bearer ${bearer.token}` } : {};
}

/** Calls the server and parses its reply. A captive portal also says 200, so a reply that doesn't parse counts as no reply. */
export async function call<Reply>(
  reply: z.ZodType<Reply>,
  config: AxiosRequestConfig,
): Promise<Reply> {
  const sentWith = bearer;
  const unreachable = (): ApiError =>
    new ApiError(
      0,
      "unreachable",
      "Can't reach the server. Check your connection and try again.",
    );
  const response = await create({
    baseURL: serverUrl(),
    timeout: 15_000,
    validateStatus: null,
    headers: authHeaders(),
  })
    .request<unknown>(config)
    .catch(() => {
      throw unreachable();
    });
  // A slow reply must not reach whoever has signed in since.
  if (bearer && bearer.token !== sentWith?.token) throw unreachable();
  const { status } = response;
  const data = status === 204 ? undefined : response.data;
  const refusal = status >= 400 ? errorSchema.safeParse(data).data : undefined;
  if (refusal) {
    if (
      status === 401 &&
      sentWith === bearer &&
      !config.url?.startsWith("/auth/login")
    )
      sentWith?.onRefused(refusal.message);
    throw new ApiError(status, refusal.code, refusal.message, refusal.epoch);
  }
  // A proxy answers in its own words, and would do so for ever.
  if (status === 413)
    throw new ApiError(
      413,
      "too_large",
      "The server's proxy refuses anything this large. Tell whoever runs the server.",
    );
  const parsed =
    status < 300 || status === 409 ? reply.safeParse(data) : undefined;
  if (!parsed?.success) throw unreachable();
  return parsed.data;
}
