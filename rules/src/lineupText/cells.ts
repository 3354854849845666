export type Figure = { value: number; starred: boolean };

/** A cell that is only a number, however a spreadsheet has dressed it: 16464, 16,464, 16464.0, 16464*. */
export function figureOf(cell: string): Figure | undefined {
  const found =
    /^(?:team |ftc ?)?['#*]?(\d+|\d{1,2}[,.' ]\d{3})(?:[.,]0{0,2})? ?\*?$/i.exec(
      cell,
    );
  return found?.[1]
    ? {
        value: Number(found[1].replace(/\D/g, "")),
        starred: cell.includes("*"),
      }
    : undefined;
}

/** A number with the team's name beside it: "16464 Gear Heads" or "Gear Heads (16464)". */
export function namedTeamOf(cell: string): Figure | undefined {
  const found =
    /^#?(\d+)\*?:? (?=.*[^\d\s*.,/&+-])/.exec(cell) ??
    /\(#?(\d+)\*?\)\*?$/.exec(cell);
  return found
    ? { value: Number(found[1]), starred: /\d ?\*|\*$/.test(cell) }
    : undefined;
}

export const teamOf = (cell: string): Figure | undefined =>
  figureOf(cell) ?? namedTeamOf(cell);

/** The teams of a cell that lists several: "1111 & 2222", or one a line with or without its name. */
export function teamsIn(cell: string): Figure[] {
  return cell.split("\n").flatMap((line) => {
    const parts = line.split(/(?:[ /&+;-]|,(?!\d{3}\b)|\band\b)+(?!\*)/);
    const figures = parts.flatMap((part) => figureOf(part) ?? []);
    if (figures.length === parts.length) return figures;
    // Two long numbers among words may be two teams, or one whose name has a number.
    return /\d{4}\D+\d{4}/.test(line) && line === cell
      ? []
      : (teamOf(line) ?? []);
  });
}

/** The start of a cell, for a message. */
export const quoted = (cell: string): string => `"${cell.slice(0, 40)}"`;
