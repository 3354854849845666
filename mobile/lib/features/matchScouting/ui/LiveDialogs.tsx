import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Confirm, Dialog } from "../../../components/Dialog";
import { goBack } from "../../../components/Screen";
import { Txt } from "../../../components/Txt";
import type { LiveRun } from "../liveRun";
import { LiveClock } from "./LiveBar";

export type LiveDialog = "clock" | "stop" | "restart";
type Props = {
  open: LiveDialog | undefined;
  live: LiveRun;
  onOpen(dialog: LiveDialog | undefined): void;
};

const fill = { flexGrow: 1 };
const wrap = { flexWrap: "wrap", gap: 4 } as const;

export function LiveDialogs({ open, live, onOpen }: Props): ReactNode {
  const close = (): void => onOpen(undefined);
  const closing = (task: () => void) => (): void => {
    close();
    task();
  };
  if (open === "restart")
    return (
      <Confirm
        title="Restart this match?"
        message="The clock goes back to the start and every event is removed."
        action="Restart"
        onConfirm={() => live.step({ type: "restart" })}
        onClose={close}
      />
    );
  if (open === "stop")
    return (
      <Dialog title="End the match now?" onClose={close}>
        <Button variant="accent" label="End and review" onPress={live.end} />
        <Button label="Restart match" onPress={() => onOpen("restart")} />
        <Button label="Leave it running" onPress={closing(goBack)} />
        <Button variant="plain" label="Keep scouting" onPress={close} />
      </Dialog>
    );
  return (
    open === "clock" && (
      <Dialog title="Correct the clock" onClose={close}>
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
        <Button
          label="Tele-op starts now"
          onPress={closing(() => live.step({ type: "teleopNow" }))}
        />
        <Button variant="accent" label="Done" onPress={close} />
      </Dialog>
    )
  );
}
