import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import type { LiveRun } from "../liveRun";
import { LiveClock } from "./LiveBar";

export type LiveDialog = "clock" | "stop";
type Props = {
  open: LiveDialog | undefined;
  live: LiveRun;
  onOpen(dialog: LiveDialog | undefined): void;
  onLeave(): void;
};

const fill = { flexGrow: 1 };
const wrap = { flexWrap: "wrap", gap: 4 } as const;

export function LiveDialogs({ open, live, onOpen, onLeave }: Props): ReactNode {
  const close = (): void => onOpen(undefined);
  const closing = (task: () => void) => (): void => {
    close();
    task();
  };
  function restart(): void {
    const { run } = live.draft.read().values;
    live.step({ type: "restart" });
    showToast("Match restarted", () => live.draft.edit({ run, step: "live" }));
  }
  if (open === "stop")
    return (
      <Dialog
        title="End the match now?"
        onClose={close}
        actions={
          <>
            <Button
              variant="accent"
              label="End and review"
              onPress={live.end}
            />
            <Button label="Restart match" onPress={closing(restart)} />
            <Button label="Leave it running" onPress={closing(onLeave)} />
            <Button variant="plain" label="Keep scouting" onPress={close} />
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
        <LiveClock live={live} />
        <Txt>Started late? Add seconds. Every event moves with the clock.</Txt>
        <Row style={wrap}>
          {[-5, -1, 1, 5].map((seconds) => (
            <Button
              key={seconds}
              label={`${seconds > 0 ? "+" : "−"}${Math.abs(seconds)} s`}
              onPress={() => live.step({ type: "nudge", seconds })}
              style={fill}
            />
          ))}
        </Row>
      </Dialog>
    )
  );
}
