import {
  recordCount,
  selectCompetition,
  selectRecords,
  toQrFrames,
} from "@toolbox/rules/handover";
import type { Competition } from "@toolbox/rules/records";
import { useEffect, useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Pane } from "../../../components/Pane";
import { QrCode } from "../../../components/QrCode";
import { Txt } from "../../../components/Txt";
import { messageOf } from "../../../components/useAction";
import { useWorkspace } from "../../../workspace/hooks";
import { describeBundle } from "../words";
import { KeepAwake } from "./KeepAwake";

const speeds = [
  { value: 250, label: "Fast" },
  { value: 700, label: "Slow" },
];

function CodeLoop({
  frames,
  what,
}: {
  frames: string[];
  what?: string;
}): ReactNode {
  const [pause, setPause] = useState(250);
  const [step, setStep] = useState(0);
  const total = frames.length;
  // In a fixed order, one loop shows every code from wherever the other phone joins.
  useEffect(() => {
    if (total < 2) return;
    const timer = setInterval(
      () => setStep((shown) => (shown + 1) % total),
      pause,
    );
    return () => clearInterval(timer);
  }, [total, pause]);
  return (
    <>
      <KeepAwake />
      <QrCode text={frames[step] ?? ""} label="Hand-over code" />
      <Txt kind="control" center>
        {what}
      </Txt>
      {total > 1 && (
        <Segments
          label={`${total} codes in turn`}
          options={speeds}
          value={pause}
          onChange={setPause}
        />
      )}
    </>
  );
}

type Props = {
  /** All of it is sent. With none, the work that has not reached the server is. */
  competition?: Competition;
  onDone(): void;
};

export function SendCodes({ competition, onDone }: Props): ReactNode {
  const { engine } = useWorkspace();
  // Taken once: a sync in the background must not restart the other phone's scan.
  const [{ what, frames, problem }] = useState(() => {
    const { records, unsent } = engine.store.getState();
    const bundle = competition
      ? selectCompetition(records, competition)
      : selectRecords(records, ({ id }) => unsent.has(id));
    try {
      return {
        what: describeBundle(bundle),
        frames: recordCount(bundle) > 0 ? toQrFrames(bundle) : undefined,
      };
    } catch (error) {
      return { problem: messageOf(error) };
    }
  });
  return (
    <Pane width="main" footer={<Button label="Done" onPress={onDone} />}>
      {frames ? (
        <>
          <CodeLoop frames={frames} what={what} />
          <Txt center>
            On the other phone, open Hand over and tap Receive. Your own copy
            stays here.
          </Txt>
        </>
      ) : (
        <Empty
          icon={problem ? "error" : "check"}
          title={problem ? "Save this as a file instead" : "Nothing is waiting"}
          hint={problem ?? "Everything on this phone has reached the server."}
        />
      )}
    </Pane>
  );
}
