let hour12: boolean | undefined;

/** A browser takes it from its language and region, which last as long as the page. */
export function uses24HourClock(): boolean {
  hour12 ??= new Intl.DateTimeFormat(undefined, {
    hour: "numeric",
  }).resolvedOptions().hour12;
  return !hour12;
}
