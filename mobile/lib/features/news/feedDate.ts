import { parseISO } from "date-fns/parseISO";

const months = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
/** The zones that RSS dates may name. Any other name counts as UTC, as the standard advises. */
const zones: Record<string, string> = {
  EDT: "-04",
  EST: "-05",
  CDT: "-05",
  CST: "-06",
  MDT: "-06",
  MST: "-07",
  PDT: "-07",
  PST: "-08",
};
const rssDate =
  /^(?:[a-z]+,? *)?(\d\d?) +([a-z]{3})[a-z]*,? +(\d{4}|\d\d)(?: +(\d\d?)((?::\d\d){1,2}) *([a-z]+)?([+-][\d:]+)?)?$/i;

/** "Tue, 5 Jan 2027 10:00 EST", with or without its weekday, in ISO form. */
function isoOf(written: string): string {
  const [, day, month = "", year = "", hour, rest, zone = "", offset] =
    rssDate.exec(written) ?? [];
  if (!day) return written;
  const twoDigits = (part: unknown): string => String(part).padStart(2, "0");
  const date = `${year.padStart(4, "20")}-${twoDigits(months.indexOf(month.toLowerCase()) + 1)}-${twoDigits(day)}`;
  return hour
    ? `${date}T${twoDigits(hour)}${rest}${offset ?? zones[zone.toUpperCase()] ?? "Z"}`
    : date;
}

/** An RSS or Atom date in UTC, or null. `Date.parse` isn't used, since on a phone it reads fewer forms. */
export function parseFeedDate(written: string): string | null {
  return parseISO(isoOf(written)).toJSON();
}
