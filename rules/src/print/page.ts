import { markup, type Markup, type Printable } from "./markup";

const style = markup`
@page { margin: 12mm }
html { color-scheme: light }
body { margin: 0; color: #000; background: #fff; font-family: system-ui, sans-serif; line-height: 1.3 }
header { display: flex; gap: 1em; align-items: baseline; justify-content: space-between; border-bottom: 2pt solid; margin-bottom: 0.6em }
h1 { flex: none; margin: 0; font-size: 18pt }
h2 { margin: 0.7em 0 0.3em; font-size: 1.2em }
p { margin: 0.2em 0; overflow-wrap: anywhere }
table { width: 100%; border-collapse: collapse; font-size: inherit; font-variant-numeric: tabular-nums }
th, td { padding: 0.1em 0.6em 0.1em 0; border-bottom: 0.5pt solid; text-align: left; vertical-align: top }
tr { break-inside: avoid }`;

type Page = {
  title: string;
  /** At the right of the title, such as the competition and the time. */
  subtitle?: string;
  body: Printable;
  /** The size of its text. A long table needs a smaller one to fit one sheet. */
  points?: number;
};

/** A whole page, black on white, for A4 or Letter. */
export function printedPage({
  title,
  subtitle,
  body,
  points = 11,
}: Page): string {
  return markup`<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><title>${title}</title><style>${style}</style>
<body style="font-size: ${points}pt"><header><h1>${title}</h1><p>${subtitle}</p></header>${body}</body></html>`
    .source;
}

export function printedTable(
  headings: readonly Printable[],
  rows: readonly (readonly Printable[])[],
): Markup {
  const head = headings.map((heading) => markup`<th>${heading}</th>`);
  const body = rows.map(
    (row) => markup`<tr>${row.map((cell) => markup`<td>${cell}</td>`)}</tr>`,
  );
  return markup`<table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
}

/** A user's text as one line of at most `most` characters, so that it can't push a page onto a second sheet. */
export function shortened(text: string, most: number): string {
  const letters = [...text.trim().replace(/\s+/g, " ")];
  return letters.length > most
    ? `${letters.slice(0, most - 1).join("")}…`
    : letters.join("");
}
