import { recordFormat } from "@toolbox/rules/merge";
import { ApiError } from "../../api/errors";
import type { SyncApi } from "../types";

/** The app and the server are too far apart in version for a call. It works once the older one is updated. */
export const updateNeeded = 426;

/** Asking for the changes since then gets an empty page. */
const endOfTime = "9999-01-01T00:00:00.000Z";

/**
 * The first release's server trims a write that it doesn't understand, so nothing goes to an older
 * server or comes from one. A phone with no cursor asks for an empty page to find out, which spares
 * its saves the wait for a first sync.
 */
export function unlessOutdated(
  api: SyncApi,
  hasCursor: () => boolean,
): SyncApi {
  let outdated: boolean | undefined;
  function check(): void {
    if (outdated)
      throw new ApiError(
        updateNeeded,
        "update_needed",
        "The server needs updating. Your work is kept on this phone.",
      );
  }
  const changes: SyncApi["changes"] = async (...args) => {
    const page = await api.changes(...args);
    outdated = (page.recordFormat ?? 1) < recordFormat;
    check();
    return page;
  };
  return {
    ...api,
    changes,
    async put(workspaceId, ...args) {
      if (outdated === undefined && !hasCursor())
        await changes(workspaceId, endOfTime);
      check();
      return api.put(workspaceId, ...args);
    },
  };
}

/** After closing, the token may be another user's. So nothing more is sent, and no reply is used. */
export function untilClosed(api: SyncApi, isClosed: () => boolean): SyncApi {
  async function whileOpen<Reply>(call: () => Promise<Reply>): Promise<Reply> {
    if (isClosed()) throw new Error("Sync is closed.");
    const reply = await call();
    if (isClosed()) throw new Error("Sync is closed.");
    return reply;
  }
  return {
    put: (...args) => whileOpen(() => api.put(...args)),
    changes: (...args) => whileOpen(() => api.changes(...args)),
    uploadPhoto: (...args) => whileOpen(() => api.uploadPhoto(...args)),
    downloadPhoto: (...args) => whileOpen(() => api.downloadPhoto(...args)),
  };
}
