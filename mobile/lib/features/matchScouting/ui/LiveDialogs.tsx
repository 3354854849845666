import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { showToast } from "../../../components/Toast";
import { liveValues, type LiveRun } from "../liveRun";
import { ClockNudges } from "./ClockNudges";
import { LiveClock } from "./LiveClock";

export type LiveDialog = "clock" | "stop";
type Props = {
  open: LiveDialog | undefined;
  live: LiveRun;
  onOpen(dialog: LiveDialog | undefined): void;
  onLeave(): void;
};

export function LiveDialogs({ open, live, onOpen, onLeave }: Props): ReactNode {
  const close = (): void => onOpen(undefined);
  const closing = (task: () => void) => (): void => {
    close();
    task();
  };
  function restart(): void {
    const { run } = live.moment.getState();
    live.step({ type: "restart" });
    showToast("Match restarted", () => live.draft.edit(liveValues(run)));
  }
  if (open === "stop")
    return (
      <Dialog
        title="End the match now?"
        onClose={close}
        dismiss="Keep scouting"
        actions={
          <>
            <Button
              variant="accent"
              label="End and review"
              onPress={live.end}
            />
            <Button label="Restart match" onPress={closing(restart)} />
            <Button label="Leave it running" onPress={closing(onLeave)} />
          </>
        }
      />
    );
  return (
    open === "clock" && (
      <Dialog
        title="Correct the clock"
        onClose={close}
        actions={
          <>
            <Button variant="accent" label="Done" onPress={close} />
            <Button
              label="Tele-op starts now"
              onPress={closing(() => live.step({ type: "teleopNow" }))}
            />
          </>
        }
      >
        <View>
          <LiveClock live={live} />
        </View>
        <ClockNudges
          onNudge={(seconds) => live.step({ type: "nudge", seconds })}
        />
      </Dialog>
    )
  );
}
