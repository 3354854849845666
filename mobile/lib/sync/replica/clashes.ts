import { readUnit } from "@toolbox/rules/merge";
import {
  collections,
  limits,
  type AnyRecord,
  type CollectionName,
} from "@toolbox/rules/records";
import { z } from "zod";
import type { ClashChoice, Edit } from "../types";

/** A field too short for paragraphs is typed on one line. */
function separatorFor(name: CollectionName, unit: string): string {
  const field = collections[name].fields[unit];
  const paragraph = "x".repeat(limits.shortText + 1);
  return !field || z.safeParse(field, paragraph).success ? "\n" : " / ";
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
  if (texts.some((text) => typeof text !== "string"))
    throw new Error("Only text can be kept side by side.");
  const joined = texts.filter(Boolean).join(separatorFor(name, unit));
  return { ...edit, units: { [unit]: joined } };
}
