import type { CollectionName, Records } from "../records";
import { contest } from "./contest";
import { withStamps } from "./stamps";
import { outlineOf } from "./units";
import { writeForCopy } from "./write";

/** `record` with each unit that `other` wrote later, for showing two records of one thing as one. */
export function withLaterUnits<Name extends CollectionName>(
  name: Name,
  record: Records[Name],
  other: Records[Name],
): Records[Name] {
  const write = writeForCopy(other);
  const { fields, stamps } = contest(
    { name, write, offered: other, season: undefined },
    record,
  );
  // Only the record's own other versions can be restored or dismissed through its id.
  const { conflicts, settled } = record;
  const { updatedAt, updatedBy } =
    other.updatedAt > record.updatedAt ? other : record;
  const filled = Object.entries({
    ...fields,
    updatedAt,
    updatedBy,
    conflicts,
    settled,
  })
    .map(([field, value]) => [field, value ?? outlineOf(name).defaults[field]])
    .filter(([, value]) => value !== undefined);
  return withStamps(name, Object.fromEntries(filled) as Records[Name], stamps);
}
