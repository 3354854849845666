import { z } from "zod";
import type { Season } from "../season";
import { envelopeShape } from "./envelope";

/** Everything that the store, queue, routes, merge and hand-over need to know about one kind of record. */
export type Collection<R> = {
  noun: [one: string, many: string];
  /** What a list of changes calls one record. */
  title(record: R): string;
  /** The fields that people write. Each wins or loses alone, unless it is listed below. */
  fields: z.ZodRawShape;
  /** The fields that are worked out, whatever a write says. */
  derived?: z.ZodRawShape;
  /** Maps whose keys each win or lose alone, with how many levels of keys they have. */
  maps?: Record<string, number>;
  /** Lists that merge item by item. An item has an `id`, and is added or erased but never edited. */
  lists?: string[];
  /** Fields or keys that win or lose as one. */
  together?(season: Season | undefined): string[][];
  /** A write that changes one of these carries them all, so that the values of `together` are known. */
  sentTogether?: string[];
  /** Fields whose losing values are not worth keeping. */
  quiet?: string[];
  /** Fields whose meaning depends on when they were written. A whole-record write that repeats one leaves its time. */
  dated?: string[];
  /** The spec's optional fields, which a whole-record write clears by leaving them out. */
  clearedByOmission?: string[];
  /** The spec's fields that belong to one device. A write may carry them, and they are not stored. */
  deviceFields?: string[];
  /** Fields that an earlier release had, each with what to do in its place. */
  retired?: Record<string, string>;
  /** For a record whose id follows from some of its fields. */
  naturalKey?: { fields: string[]; id(record: R): string };
};

type SchemaOf<
  Fields extends z.ZodRawShape,
  Derived extends z.ZodRawShape,
> = z.ZodObject<typeof envelopeShape & Fields & Derived>;

export function declareCollection<
  Fields extends z.ZodRawShape,
  Derived extends z.ZodRawShape = Record<never, never>,
>(
  declared: { fields: Fields; derived?: Derived } & Collection<
    NoInfer<z.infer<SchemaOf<Fields, Derived>>>
  >,
): Collection<z.infer<SchemaOf<Fields, Derived>>> & {
  schema: SchemaOf<Fields, Derived>;
} {
  const shape = { ...envelopeShape, ...declared.fields, ...declared.derived };
  return { ...declared, schema: z.object(shape) as SchemaOf<Fields, Derived> };
}
