/** Lower case, without accents or apostrophes, and with "Q-12" written as "q12". */
function simplified(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'‘’]/g, "")
    .toLowerCase()
    .replace(/\b([a-z])-(?=\d)/g, "$1");
}

export function escapeForPattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
}

function patternOf(word: string): RegExp {
  // A match's name is whole, so Q1 isn't Q10.
  if (/^[a-z]\d+$/.test(word)) return new RegExp(`\\b${word}(?!\\d)`);
  // A team's number is found from its first digits, while it is being typed.
  if (/^\d+$/.test(word)) return new RegExp(`(^|\\D)${word}`);
  return new RegExp(escapeForPattern(word));
}

/** The items whose fields hold every word of the query, in any order, case or accents. */
export function search<Item>(
  items: readonly Item[],
  query: string,
  fieldsOf: (item: Item) => (string | number | undefined)[],
): Item[] {
  const words = simplified(query)
    .split(/[\s,#]+/)
    .filter(Boolean);
  if (words.length === 0) return [...items];
  const patterns = words.map(patternOf);
  return items.filter((item) => {
    const text = simplified(fieldsOf(item).join(" "));
    return patterns.every((pattern) => pattern.test(text));
  });
}
