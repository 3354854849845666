import { tzOffset } from "@date-fns/tz";

const months = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const month = `(${months.join("|")})[a-z]*\\.?`;
const day = "(\\d{1,2})(?:st|nd|rd|th)?";
const clock =
  /(?:\b|T)(\d{1,2})(?:[:h](\d\d)(?::\d\d(?:\.\d+)?)?(?: ?([ap])(?:\. ?)?m\b\.?)?|(?:\.(\d\d))? ?([ap])(?:\. ?)?m\b\.?)(?:(Z|\+00:?00| ?UTC\b(?![+-]))|[+-]\d\d:\d\d)?/i;
/** "10:00 - 10:07" is one match's start and end. */
const clockOrRange = new RegExp(
  `${clock.source}(?: ?(?:[-–]|to) ?${clock.source})?`,
  "i",
);
/** Chinese, Japanese and Korean spreadsheets write PM before the time. */
const afternoonFirst = /(?:下午|午後|오후) ?(\d\d?(?::\d\d){1,2})/;
const dateForms: [RegExp, (parts: string[]) => (string | undefined)[]][] = [
  [/\b(\d{4})[-/.](\d\d?)[-/.](\d\d?)/, (parts) => parts],
  [new RegExp(`\\b(20\\d\\d)[-/]${month}[-/]${day}\\b`, "i"), (parts) => parts],
  [
    new RegExp(`\\b${day}[-/]${month}[-/](?:20)?(\\d\\d)\\b`, "i"),
    ([d, m, y]) => [`20${y}`, m, d],
  ],
  [
    new RegExp(`\\b${month}[ /-]${day}\\b(?:,?[ /-](20\\d\\d)\\b)?`, "i"),
    ([m, d, y]) => [y, m, d],
  ],
  [
    new RegExp(`\\b${day}[ -]${month}(?:,?[ -](20\\d\\d)\\b)?`, "i"),
    ([d, m, y]) => [y, m, d],
  ],
  // 11/7 is November in one country and July in the next, so it gives a date only when one reading is possible.
  [
    /\b(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)\b|\b\d\d?\/\d\d?\b/,
    ([a = "", b = "", y = ""]) =>
      Number(a) > 12
        ? [y.padStart(4, "20"), b, a]
        : Number(b) > 12 || a === b
          ? [y.padStart(4, "20"), a, b]
          : [],
  ],
];

/** No day of play starts earlier, so 12:02 AM after 11:55 AM is a slip for PM. */
const earliestMorning = "06:00";

export type When = {
  date?: string;
  time?: string;
  /** Known from an AM or PM, or from an hour past 12. */
  dial?: "12-hour" | "24-hour";
};

function isoDate([year, name = "", date = ""]: (string | undefined)[]):
  string | undefined {
  const number = months.indexOf(name.toLowerCase()) + 1 || name;
  const iso = `${year}-${String(number).padStart(2, "0")}-${date.padStart(2, "0")}`;
  return new Date(iso).toJSON()?.slice(0, 10) === iso ? iso : undefined;
}

function timeOf(found: RegExpExecArray): string | undefined {
  const [hours = "", minutes = found[4] ?? "00", half = found[5]] =
    found.slice(1);
  let hour = Number(hours);
  if (half) hour = (hour % 12) + (half.toLowerCase() === "p" ? 12 : 0);
  // Printed schedules drop AM and PM, and no match is played at 1:00 in the night.
  else if (/^[1-6]$/.test(hours)) hour += 12;
  if (hour > 23 || Number(minutes) > 59) return undefined;
  return `${String(hour).padStart(2, "0")}:${minutes}`;
}

function dialOf(found: RegExpExecArray): When["dial"] {
  if (found[3] ?? found[5]) return "12-hour";
  return Number(found[1]) > 12 ? "24-hour" : undefined;
}

/** Finds a time and a date in the text, and gives back what is left of it. */
export function takeWhen(written: string): When & { rest: string } {
  if (/^(\d*|\D*)$/.test(written)) return { rest: written };
  const text = written.replace(afternoonFirst, " $1 pm");
  const found = clock.exec(text);
  // A time in UTC says nothing of the venue's clock, or of its day.
  const inUtc = !!found?.[6];
  const time = found && !inUtc ? timeOf(found) : undefined;
  const dial = found ? dialOf(found) : undefined;
  const rest = text.replace(clockOrRange, " ");
  for (const [form, order] of dateForms) {
    const parts = form.exec(rest);
    if (!parts) continue;
    const date = isoDate(order(parts.slice(1)));
    // "12 Marvels" and "Mayhem 3" only look like dates.
    if (!date && !found && /[a-z]/i.test(parts[0])) continue;
    return {
      time,
      dial,
      date: inUtc ? undefined : date,
      rest: rest.replace(form, " ").trim(),
    };
  }
  return { time, dial, rest: rest.trim() };
}

const instantWithZone =
  /\b(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::[\d.]+)?(?:Z| ?UTC\b(?![+-]))|\b(\d{4}-\d\d-\d\dT\d\d:\d\d)(?::[\d.]+)?([+-]\d\d):?(\d\d)/g;

/** Rewrites each time that names a zone as the venue's clock shows it. */
export function withVenueTimes(text: string, timeZone?: string): string {
  if (!timeZone) return text;
  return text.replace(
    instantWithZone,
    (written, date, time, stamp, hours, minutes) => {
      const instant = new Date(
        stamp ? `${stamp}:00${hours}:${minutes}` : `${date}T${time}:00Z`,
      );
      const local = new Date(+instant + tzOffset(timeZone, instant) * 60_000);
      return local.toJSON()?.slice(0, 16) ?? written;
    },
  );
}

/** A spreadsheet's own count of days (46347.5 is noon on 2026-11-21), written out. Other text stays. */
export function fromSerial(cell: string): string {
  const [, days, part] = /^(?:([45]\d{4})|0)([.,]\d+)?$/.exec(cell) ?? [];
  if (!days && !part) return cell;
  const minutes = Math.round(Number(cell.replace(",", ".")) * 1440);
  const iso = new Date(Date.UTC(1899, 11, 30, 0, minutes)).toISOString();
  return `${days ? iso.slice(0, 10) : ""} ${part ? iso.slice(11, 16) : ""}`;
}

/**
 * Without AM or PM, 7:02 within an hour of 18:55 is 19:02. It is the next morning when its AM,
 * its date or the 24-hour clock says so.
 */
export function timeAfter(
  before: When | undefined,
  { date, time, dial }: When,
): string | undefined {
  if (!before?.time || !time) return time;
  const stated =
    dial === "12-hour" ||
    before.dial === "24-hour" ||
    (!!date && date !== before.date);
  if (stated && time >= earliestMorning) return time;
  const evening = `${parseInt(time, 10) + 12}${time.slice(2)}`;
  const wait =
    Date.parse(`2000-01-01T${evening}Z`) -
    Date.parse(`2000-01-01T${before.time}Z`);
  return wait >= 0 && wait <= 3_600_000 && evening < "24" ? evening : time;
}
