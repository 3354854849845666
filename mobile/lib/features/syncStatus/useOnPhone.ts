import { useStore } from "zustand";
import { useNow } from "../../components/useNow";
import { dayAndTime } from "../../device/timeText";
import { usePhoneWorkspace, useWorkspace } from "../../workspace/hooks";
import { lastCopyStore } from "../../workspace/lastCopy";
import type { Facts } from "./status";

export function useOnPhone(): Facts["onPhone"] {
  const session = useWorkspace();
  const isDemo = usePhoneWorkspace()?.origin === "demo";
  const {
    backedUpAt = 0,
    handedOverAt = 0,
    backupDueAt = Infinity,
  } = useStore(lastCopyStore(session));
  const now = useNow(60_000);
  if (session.linked) return undefined;
  if (isDemo)
    return { place: "Demo", lastCopy: "Made-up teams", backupDue: false };
  const last = Math.max(backedUpAt, handedOverAt);
  const how = last === backedUpAt ? "Backed up" : "Handed over";
  return {
    place: "On this phone",
    lastCopy: last ? `${how} ${dayAndTime(last, now)}` : "No copy yet",
    backupDue: now >= backupDueAt,
  };
}
