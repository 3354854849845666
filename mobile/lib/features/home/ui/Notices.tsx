import type { ReactNode } from "react";
import { useSyncState } from "../../../workspace/hooks";
import { InstallNotice } from "../../install";
import { ReminderOffer } from "../../schedule";
import { WorkspaceNotice } from "../../syncStatus";
import type { Opening } from "../tools";
import { OfflineNote } from "./OfflineNote";

/** One notice at a time: each draws the next only when it has nothing to say itself. */
export function Notices({ onOpen }: Opening): ReactNode {
  if (!useSyncState((state) => state.loaded)) return null;
  return (
    <WorkspaceNotice onOpen={onOpen}>
      <InstallNotice onHandOver={() => onOpen("handover")}>
        <ReminderOffer dismissable>
          <OfflineNote />
        </ReminderOffer>
      </InstallNotice>
    </WorkspaceNotice>
  );
}
