import { useLayoutEffect, useState, type ReactNode } from "react";
import { InFront, WhenInFront } from "./screenContext";

type Curtain = { run(redraw: () => void): void; close(): () => void };

function createCurtain(): Curtain {
  let waiting: Set<() => void> | undefined;
  return {
    run: (redraw) => void (waiting ? waiting.add(redraw) : redraw()),
    close() {
      const held = (waiting = new Set<() => void>());
      return () => {
        waiting = undefined;
        for (const redraw of held) redraw();
      };
    },
  };
}

/** Around each screen, so that a save or a teammate's entry redraws only the one in front. */
export function Coverable({
  inFront,
  children,
}: {
  inFront: boolean;
  children: ReactNode;
}): ReactNode {
  const [curtain] = useState(createCurtain);
  useLayoutEffect(
    () => (inFront ? undefined : curtain.close()),
    [curtain, inFront],
  );
  return (
    <InFront value={inFront}>
      <WhenInFront value={curtain.run}>{children}</WhenInFront>
    </InFront>
  );
}
