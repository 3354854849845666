import { errorSchema } from "@toolbox/rules/api";
import type { AxiosRequestConfig } from "axios";
import type { z } from "zod";
import { httpClient } from "../device/httpClient";
import { builtInServer } from "../device/serverAddress";
import { useAccount } from "../storage/account";
import { noteCall } from "./connection";
import { ApiError } from "./errors";
import { whileProgressing } from "./progress";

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

/**
 * Calls the server and parses its reply. `timeout` counts time without progress.
 * A captive portal also says 200, so a reply that doesn't parse counts as no reply.
 */
export async function call<Reply>(
  reply: z.ZodType<Reply>,
  { timeout, ...config }: AxiosRequestConfig,
): Promise<Reply> {
  const sentWith = bearer;
  const unreachable = (): ApiError =>
    new ApiError(
      0,
      "unreachable",
      "Can't reach the server. Check your connection and try again.",
    );
  const client = await httpClient({
    baseURL: serverUrl(),
    validateStatus: null,
    headers: authHeaders(),
  }).catch(() => {
    throw unreachable();
  });
  const response = await whileProgressing(
    ({ signal, sent, received }) =>
      client.request<unknown>({
        ...config,
        signal,
        onUploadProgress: ({ loaded }) => sent(loaded),
        // React Native reports a reply piece by piece only when there is such a listener.
        onDownloadProgress: received,
      }),
    timeout,
  ).catch(() => undefined);
  noteCall(response !== undefined);
  if (!response) throw unreachable();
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
  if (status >= 500 && status <= 504)
    throw new ApiError(
      status,
      "server_error",
      "The server isn't working just now. Try again in a while.",
    );
  const parsed =
    status < 300 || status === 409 ? reply.safeParse(data) : undefined;
  if (!parsed?.success) throw unreachable();
  return parsed.data;
}
