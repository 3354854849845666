/** Longer than any number that people type. It is checked first, since normalising can take quadratic time. */
const longestTyped = 40;

function plain(text: string): string {
  const typed = text.trim();
  return typed.length > longestTyped ? "" : typed.normalize("NFKC");
}

/**
 * A whole number as people type it: "12", " 012 ", "#12" or full-width digits. Anything else is NaN,
 * which a number's own schema then refuses in its own words:
 * `z.string().transform(parseWholeNumber).pipe(matchNumberSchema)`.
 */
export function parseWholeNumber(text: string): number {
  return Number(/^#?(\d{1,15})$/.exec(plain(text))?.[1]);
}

/** A number that may have a sign and a decimal point or comma, or else NaN. So is "1,234", which has two readings. */
export function parseDecimal(text: string): number {
  const typed = plain(text);
  return /^-?\d{0,12}(\d[.,]?|\.\d+|,\d\d?)$/.test(typed)
    ? Number(typed.replace(",", "."))
    : NaN;
}
