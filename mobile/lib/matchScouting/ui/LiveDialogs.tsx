import type { Run, RunStep } from "@toolbox/rules/scouting";
import type { Season } from "@toolbox/rules/season";
import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { Row } from "../../components/Card";
import { Confirm, Dialog } from "../../components/Dialog";
import { goBack } from "../../components/Screen";
import { Txt } from "../../components/Txt";
import { LiveClock } from "./LiveBar";

export type LiveDialog = "clock" | "stop" | "restart";
type Props = {
  open: LiveDialog | undefined;
  season: Season;
  run: Run;
  onOpen(dialog: LiveDialog | undefined): void;
  onStep(step: RunStep): void;
  onEnd(): void;
};

const fill = { flexGrow: 1 };
const wrap = { flexWrap: "wrap", gap: 4 } as const;

export function LiveDialogs({
  open,
  season,
  run,
  onOpen,
  onStep,
  onEnd,
}: Props): ReactNode {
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
        onConfirm={() => onStep({ type: "restart" })}
        onClose={close}
      />
    );
  if (open === "stop")
    return (
      <Dialog title="End the match now?" onClose={close}>
        <Button variant="accent" label="End and review" onPress={onEnd} />
        <Button label="Restart match" onPress={() => onOpen("restart")} />
        <Button label="Leave it running" onPress={closing(goBack)} />
        <Button variant="plain" label="Keep scouting" onPress={close} />
      </Dialog>
    );
  return (
    open === "clock" && (
      <Dialog title="Correct the clock" onClose={close}>
        <LiveClock season={season} run={run} />
        <Txt>Started late? Add seconds. Every event moves with the clock.</Txt>
        <Row style={wrap}>
          {[-5, -1, 1, 5].map((seconds) => (
            <Button
              key={seconds}
              label={`${seconds > 0 ? "+" : "−"}${Math.abs(seconds)} s`}
              onPress={() => onStep({ type: "nudge", seconds })}
              style={fill}
            />
          ))}
        </Row>
        <Button
          label="Tele-op starts now"
          onPress={closing(() => onStep({ type: "teleopNow" }))}
        />
        <Button variant="accent" label="Done" onPress={close} />
      </Dialog>
    )
  );
}
