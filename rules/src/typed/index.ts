/** Longer than any number that people type. It is checked first, since normalising can take quadratic time. */
const longestTyped = 40;

/**
 * A whole number as people type it: "12", " 012 ", "#12" or full-width digits. Anything else is NaN,
 * which a number's own schema then refuses in its own words:
 * `z.string().transform(parseWholeNumber).pipe(teamNumberSchema)`.
 */
export function parseWholeNumber(text: string): number {
  const typed = text.trim();
  if (typed.length > longestTyped) return NaN;
  return Number(/^#?(\d{1,15})$/.exec(typed.normalize("NFKC"))?.[1]);
}
