/** A formatter is slow to make, so each is made once, when it is first needed. */
function formatter(
  options: Intl.DateTimeFormatOptions,
): (time: number) => string {
  let made: Intl.DateTimeFormat | undefined;
  return (time) =>
    (made ??= new Intl.DateTimeFormat(undefined, options)).format(time);
}

const day = { month: "short", day: "numeric" } as const;

/** "Jan 7" */
export const shortDate = formatter(day);
/** "Thu, Jan 7" */
export const weekdayAndDate = formatter({ ...day, weekday: "short" });
/** "Jan 7, 2027" */
export const dateAndYear = formatter({ ...day, year: "numeric" });
