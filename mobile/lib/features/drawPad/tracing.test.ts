import { expect, test } from "vitest";
import { pointsOf } from "./drawing";
import { traceOn } from "./tracing";

/** Plays steps such as "finger down 10" on a pad 100 wide, and gives each finished trace's places. */
function play(steps) {
  const tracer = traceOn(100);
  const finished = new Set();
  tracer.store.subscribe(
    (state) => state.finished && finished.add(state.finished),
  );
  for (const step of steps.split(", ")) {
    const [who, event, x] = step.split(" ");
    const id = who === "finger" ? 1 : 2;
    tracer[event](event === "cancel" ? id : { id, x: Number(x), y: 40 * id });
  }
  expect(tracer.store.getState().live).toBeUndefined();
  return [...finished].map(({ trail }) =>
    pointsOf(trail)
      .map(([x]) => Math.round(100 * x))
      .join(" "),
  );
}

test.each([
  ["a tap is a dot", "finger down 10, finger up 10", ["10"]],
  [
    "a palm that lands, slides and lifts during a stroke leaves it whole",
    "finger down 10, finger move 50, palm down 70, palm move 85, palm up 85, finger up 90",
    ["10 50 90"],
  ],
  [
    "a palm that comes and goes before the finger moves leaves no dot",
    "finger down 10, palm down 70, palm up 70, finger up 90",
    ["10 90"],
  ],
  [
    "a palm that lands first and slides gives way, and then draws nothing however far it goes",
    "palm down 70, palm move 85, finger down 10, finger up 50, palm move 0, finger down 20, finger up 20, palm up 0",
    ["10 50", "20"],
  ],
  [
    "a palm that the system cancels leaves no mark",
    "palm down 70, palm move 85, finger down 10, palm cancel, finger up 90",
    ["10 90"],
  ],
  [
    "a stroke that a call cuts off is kept",
    "finger down 10, finger move 60, finger cancel",
    ["10 60"],
  ],
])("%s", (_, steps, traces) => expect(play(steps)).toEqual(traces));
