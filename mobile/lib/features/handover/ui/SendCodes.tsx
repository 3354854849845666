import { recordCount, withSpareFrames } from "@toolbox/rules/handover";
import type { Competition } from "@toolbox/rules/records";
import { useEffect, useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { messageOf } from "../../../components/useAction";
import { useWorkspace } from "../../../workspace/hooks";
import { lastCopyStore } from "../../../workspace/lastCopy";
import { codesFor, recordsToSend, type Scope } from "../outgoing";
import { describeBundle } from "../words";
import { KeepAwake } from "./KeepAwake";
import { WholeCode } from "./WholeCode";

/** A camera at 30 pictures a second gets three of each code. */
const fastMs = 100;
const speeds = [
  { value: fastMs, label: "Fast" },
  { value: 500, label: "Slow" },
];

function CodeLoop({
  frames,
  what,
}: {
  frames: string[];
  what?: string;
}): ReactNode {
  const [pause, setPause] = useState(fastMs);
  const [step, setStep] = useState(0);
  const [loop] = useState(() => withSpareFrames(frames));
  const total = frames.length;
  // Any `total` codes of the loop will do, so the other phone can join anywhere.
  useEffect(() => {
    if (total < 2) return;
    const timer = setInterval(
      () => setStep((shown) => (shown + 1) % loop.length),
      pause,
    );
    return () => clearInterval(timer);
  }, [loop, total, pause]);
  return (
    <>
      <KeepAwake />
      <WholeCode text={loop[step] ?? ""} label="Hand-over code" />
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
  scope: Scope;
  competition?: Competition;
  onDone(): void;
};

export function SendCodes({ scope, competition, onDone }: Props): ReactNode {
  const session = useWorkspace();
  // Taken once: a sync in the background must not restart the other phone's scan.
  const [{ what, frames, problem }] = useState(() => {
    const bundle = recordsToSend(
      session,
      session.engine.store.getState(),
      scope,
      competition,
    );
    try {
      return {
        what: describeBundle(bundle),
        frames:
          recordCount(bundle) > 0
            ? codesFor(session.workspace, bundle, scope)
            : undefined,
      };
    } catch (error) {
      return { problem: messageOf(error) };
    }
  });
  function finish(): void {
    if (frames)
      void lastCopyStore(session).update({ handedOverAt: Date.now() });
    onDone();
  }
  return (
    <Pane width="main" footer={<Button label="Done" onPress={finish} />}>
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
          title={
            problem ? "Save this as a file instead" : "Nothing to show yet"
          }
          hint={problem ?? "Scout a match or a pit first."}
        />
      )}
    </Pane>
  );
}
