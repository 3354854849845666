/** HTML that `markup` has made, in which any text from outside is escaped. */
export class Markup {
  readonly source: string;

  constructor(source: string) {
    this.source = source;
  }
}

/** What a page can hold. Undefined and false print as nothing. */
export type Printable =
  Markup | string | number | false | undefined | readonly Printable[];

function sourceOf(part: Printable): string {
  if (part instanceof Markup) return part.source;
  if (typeof part === "object") return part.map(sourceOf).join("");
  if (part === false || part === undefined) return "";
  return String(part).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** A template tag for HTML. Whatever is put into it stays text, unless `markup` itself made it. */
export function markup(
  tags: TemplateStringsArray,
  ...parts: Printable[]
): Markup {
  return new Markup(
    tags.map((tag, index) => tag + sourceOf(parts[index])).join(""),
  );
}
