import { z } from "zod";
import { shortText } from "./fields";
import { limits } from "./limits";

const fraction = z.number().min(0).max(1);

const strokeSchema = z.object({
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/, "A colour is written #rrggbb."),
  width: z.int().min(1).max(100),
  points: z.array(z.tuple([fraction, fraction])),
});
export type Stroke = z.infer<typeof strokeSchema>;

export const planFields = {
  name: shortText.min(1, "Give the plan a name."),
  strokes: z
    .array(strokeSchema)
    .max(
      limits.strokesPerPlan,
      `A plan holds at most ${limits.strokesPerPlan} strokes.`,
    )
    .refine(
      (strokes) =>
        strokes.reduce((sum, { points }) => sum + points.length, 0) <=
        limits.pointsPerPlan,
      `A plan holds at most ${limits.pointsPerPlan} points.`,
    )
    .default([]),
};
