import { readUnit } from "@toolbox/rules/merge";
import {
  collections,
  limits,
  type AnyRecord,
  type CollectionName,
} from "@toolbox/rules/records";
import { z } from "zod";
import type { ClashChoice, Edit } from "../types";

/** What Keep both writes. A field too short for paragraphs is typed on one line. */
export function joinTexts(
  name: CollectionName,
  unit: string,
  texts: string[],
): string {
  const field = collections[name].fields[unit];
  const paragraph = "x".repeat(limits.shortText + 1);
  const isLong = !field || z.safeParse(field, paragraph).success;
  return texts.filter(Boolean).join(isLong ? "\n" : " / ");
}

/** The edit that settles a clash as the user chose. */
export function editForClash(
  name: CollectionName,
  record: AnyRecord,
  clashId: string,
  choice: ClashChoice,
): Edit {
  const clash = record.conflicts?.find(({ id }) => id === clashId);
  if (!clash) throw new Error("Someone has already settled this.");
  const { field: unit, value } = clash;
  const edit = { name, id: record.id, dismiss: [clashId] };
  if (choice === "dismiss") return edit;
  // The merge keeps a value that was overwritten unseen, so the edit claims to have seen none.
  if (choice === "use")
    return { ...edit, units: { [unit]: value }, replaced: { [unit]: null } };
  const texts = [readUnit(record, unit) ?? "", value];
  if (!texts.every((text) => typeof text === "string"))
    throw new Error("Only text can be kept side by side.");
  return { ...edit, units: { [unit]: joinTexts(name, unit, texts) } };
}
