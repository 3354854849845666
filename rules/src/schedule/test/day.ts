import { isPast, onFieldEdits, ourMatches, timetableOf } from "..";
import { matchLabel } from "../../records";
import { shippedSeasons } from "../../season";

export const [season] = shippedSeasons();
export const at = (time, day = "09") =>
  Date.parse(`2027-01-${day}T${time}:00-05:00`);
export const iso = (time, day?) => new Date(at(time, day)).toISOString();
const made = { createdAt: iso("08:00"), updatedAt: iso("08:00") };
export const meet = {
  ...made,
  id: "meet",
  name: "Meet",
  date: "2027-01-09",
  timeZone: "America/Detroit",
  chosenAt: iso("08:00"),
};
export const match = (number, time, more = {}) => ({
  ...made,
  id: `q${number}`,
  level: "qualification",
  number,
  time,
  red: [1, 2],
  blue: [3, number % 3 === 0 ? 4321 : 4],
  ...more,
});
/** Q1 at 11:00 and one every 10 minutes. We play Q3 and Q6. */
export const lineup = (changes = {}) =>
  [0, 1, 2, 3, 4, 5].map((tens) =>
    match(tens + 1, `11:${tens}0`, changes[tens + 1]),
  );
export const untimed = (matches) =>
  matches.map((one) => ({ ...one, time: undefined }));
export const entry = (matchNumber, time, more = {}) => ({
  level: "qualification",
  matchNumber,
  teamNumber: 1,
  startedAt: iso(time),
  ...more,
});
export const typed = (matchNumber, time, more = {}) => ({
  ...made,
  id: `typed${matchNumber}`,
  eventName: "",
  level: "qualification",
  matchNumber,
  alliance: "red",
  partners: [],
  opponents: [],
  startTime: iso(time),
  lateMinutes: 0,
  ...more,
});

export const tableOf = ({
  competition = meet,
  matches = lineup(),
  entries = [],
  sheets = [],
} = {}) => timetableOf(season, competition, { matches, entries, sheets });
export const scheduleOf = (day = {}) =>
  ourMatches({
    teamNumber: 4321,
    currentId: "meet",
    timetables: [tableOf(day)],
    added: [],
    entries: [],
    sheets: [],
    ...day,
  });
export const nextAt = (day, ...time) => {
  const next = scheduleOf(day).find((one) => !isPast(one, at(...time)));
  return next && matchLabel(next);
};
export const delayOf = (day) => tableOf(day).delays.get("2027-01-09") ?? 0;
export const lateBy = (minutes, time = "10:00") => ({
  ...meet,
  delay: { minutes, setAt: iso(time) },
});

/** The day once `edits` are saved. */
export function saved(
  { competition = meet, matches = lineup(), added = [], ...day },
  edits,
) {
  const edited = (record) =>
    Object.fromEntries(
      Object.entries(
        Object.assign(
          {},
          record,
          ...edits
            .filter(({ id }) => id === record.id)
            .map(({ change }) => change),
        ),
      ).filter(([, value]) => value !== null),
    );
  return {
    ...day,
    competition: edited(competition),
    matches: matches.map(edited),
    added: added.map(edited),
  };
}
export function onField(day, number, time) {
  const table = tableOf(day);
  return saved(day, onFieldEdits(table, table.slots[number - 1], at(time)));
}
