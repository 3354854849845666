import type { Match } from "@toolbox/rules/records";
import { parseISO } from "date-fns/parseISO";
import { timeOfDay } from "../../device/timeText";

/** Its scheduled start, as the event's own list shows it. */
export function startText({ time, startTime }: Match): string | undefined {
  const start = startTime ?? (time && `2000-01-01T${time}`);
  return start && timeOfDay(parseISO(start).getTime());
}

/** The parts that there are, with dots between them. */
export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
