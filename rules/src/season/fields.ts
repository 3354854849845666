import { z } from "zod";

/** Keys index plain objects, so the names that every object inherits are refused. */
export const keySchema = z
  .string()
  .regex(
    /^[A-Za-z][A-Za-z0-9_]{0,39}$/,
    "Use up to 40 letters, digits and _, starting with a letter.",
  )
  .refine((key) => !(key in {}), "That name is reserved.");

export const keys = z.array(keySchema).min(1).max(50);
export const label = z.string().min(1).max(60);
export const noun = z.strictObject({ one: label, many: label });
export const span = z.tuple([z.number(), z.number()]);
