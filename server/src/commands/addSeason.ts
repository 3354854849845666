import { readFile } from "node:fs/promises";
import { seasonSchema, type Season } from "@toolbox/rules/season";
import { z } from "zod";
import {
  describeLocation,
  withExistingDatabase,
  type Location,
} from "../db/open";
import { PlainError, reasonOf } from "../plainError";
import { addSeason, type AddOptions } from "../seasons/add";

/** V8 names the offset of a syntax error; an editor wants its line. */
function withLine(message: string, text: string): string {
  return message.replace(
    /at position (\d+).*/,
    (_match, offset: string) =>
      `on line ${text.slice(0, Number(offset)).split("\n").length}`,
  );
}

async function readSeason(file: string): Promise<Season> {
  let text = "";
  let json: unknown;
  try {
    text = new TextDecoder("utf-8", { fatal: true }).decode(
      await readFile(file),
    );
    json = JSON.parse(text);
  } catch (error) {
    throw new PlainError(
      `Can't read ${file} as JSON saved in UTF-8: ${withLine(reasonOf(error), text)}`,
    );
  }
  const { data, error } = seasonSchema.safeParse(json);
  if (data) return data;
  const mistakes = error.issues.map(
    ({ path, message }) =>
      `  ${z.core.toDotPath(path) || "(top level)"}: ${message}`,
  );
  throw new PlainError(
    [`${file} is not a valid season. Nothing was stored.`, ...mistakes].join(
      "\n",
    ),
  );
}

export async function addSeasonCommand(
  location: Location,
  file: string,
  options: AddOptions,
): Promise<string> {
  const season = await readSeason(file);
  const { outcome, changes, rescored } = await withExistingDatabase(
    location,
    (db) => addSeason(db, season, options),
  );
  const name = `${season.name} (${season.id})`;
  const place = describeLocation(location);
  if (outcome === "unchanged")
    return `${name} is already in ${place}, unchanged.`;
  const headlines = options.dryRun
    ? {
        added: `This would add ${name} to ${place}. Nothing was stored.`,
        corrected: `This would correct ${name} in ${place}. Saved records that it would re-score: ${rescored}. Nothing was stored.`,
      }
    : {
        added: `Added ${name} to ${place}. A captain can now choose it in Settings.`,
        corrected: `Corrected ${name} in ${place}. Saved records whose score changed: ${rescored}.`,
      };
  return [headlines[outcome], ...changes].join("\n  ");
}
