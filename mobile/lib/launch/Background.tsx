import { useEffect, type ReactNode } from "react";
import { LaunchNotesKeeper } from "../features/figures";
import { OursKeeper, useSummaryKeeper } from "../features/home";
import { BracketKeeper } from "../features/playoffs";
import { ReminderKeeper } from "../features/schedule";
import { startSession } from "../workspace/session";
import { useOpenState, useSession } from "../workspace/sessionStore";
import { useSyncDriver } from "../workspace/useSyncDriver";
import { warmUp } from "./warmUp";

/** Opens the workspace, and runs all that goes on whichever screen is showing. It draws nothing. */
export function Background(): ReactNode {
  const { started, open } = useSession();
  useEffect(() => void startSession(), []);
  // Sync and the reminders need every record. Asking sooner would hold back this competition's figures.
  const isReading = useOpenState(
    ({ loaded, readFailure }) => !loaded && !readFailure,
  );
  useSyncDriver(isReading ? undefined : open?.engine);
  useSummaryKeeper();
  const isSettled = started && !isReading;
  useEffect(() => void (isSettled && warmUp()), [isSettled]);
  return (
    <>
      {isSettled && <ReminderKeeper />}
      {open && <BracketKeeper />}
      {open && <LaunchNotesKeeper />}
      {open && <OursKeeper />}
    </>
  );
}
