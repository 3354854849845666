import { useEffect } from "react";
import type { Ended } from "../sync/types";
import { eraseTeamTraces } from "./eraseTeamTraces";
import { useWorkspace } from "./hooks";
import { unlink } from "./unlink";

/** Clears up once the server has turned the user away. Home draws it, since nobody is in the middle of anything there. */
export function AfterAccessEnded({ ended }: { ended: Ended }): null {
  const { user, workspace, owner } = useWorkspace();
  useEffect(() => {
    const done =
      ended === "membership_lost"
        ? unlink(user, workspace)
        : eraseTeamTraces(owner);
    // On a full phone everything stays as it is, until Home next comes up.
    done.catch(console.warn);
  }, [ended, user, workspace, owner]);
  return null;
}
