import { correctClock, type Timed } from "@toolbox/rules/scouting";
import type { Season } from "@toolbox/rules/season";
import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Timeline } from "../../../components/Timeline";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { ClockNudges } from "./ClockNudges";

type Props = {
  season: Season;
  entry: Timed;
  onChange(entry: Timed): void;
  onClose(): void;
};

function startText(seconds: number): string {
  return seconds === 0
    ? "I started on time"
    : `I started ${Math.abs(seconds)} s ${seconds > 0 ? "late" : "early"}`;
}

/** Moves every event of a match that has ended. */
export function ClockCorrection({
  season,
  entry,
  onChange,
  onClose,
}: Props): ReactNode {
  const [seconds, setSeconds] = useState(0);
  const corrected = correctClock(season, entry, seconds);
  function apply(): void {
    onClose();
    if (seconds === 0) return;
    const { events, startedAt, endedAt } = entry;
    onChange(corrected);
    showToast("Clock corrected", () =>
      onChange({ events, startedAt, endedAt }),
    );
  }
  return (
    <Dialog
      title="Correct the clock"
      onClose={onClose}
      dismiss="Cancel"
      actions={<Button variant="accent" label="Done" onPress={apply} />}
    >
      <Txt kind="control" center aria-live="polite">
        {startText(seconds)}
      </Txt>
      <Timeline season={season} entry={corrected} />
      <ClockNudges onNudge={(more) => setSeconds(seconds + more)} />
    </Dialog>
  );
}
