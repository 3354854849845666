import { useEffect } from "react";
import { useWorkspace } from "./hooks";
import { unlink } from "./unlink";

/** Drawn on Home, where nobody is in the middle of anything, once the server has lost the open workspace. */
export function UnlinkNow(): null {
  const { user, workspace } = useWorkspace();
  // If the phone is full, the records stay where they are until Home next comes up.
  useEffect(
    () => void unlink(user, workspace).catch(console.warn),
    [user, workspace],
  );
  return null;
}
