import { test } from "vitest";
import { officialEvents, type OfficialEvent } from "./officialData";

export { readOfficial } from "./officialData";

/** A test on whole official events. They are kept outside the project, so it skips without them. */
export function testOnEvents(
  name: string,
  check: (events: OfficialEvent[]) => void,
): void {
  test(name, ({ skip }) => {
    const events = officialEvents();
    skip(events.length === 0, "The official results are not on this machine.");
    check(events);
  });
}
