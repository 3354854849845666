import { z } from "zod";
import { idSchema, itemIdSchema, shortText } from "./fields";
import { limits } from "./limits";

const fraction = z.number().min(0).max(1);

const strokeSchema = z.object({
  id: itemIdSchema
    .optional()
    .catch(undefined)
    .describe("Leave it out of a new stroke. Strokes are drawn in its order."),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/, "A colour is written #rrggbb."),
  width: z.int().min(1).max(100),
  points: z.array(z.tuple([fraction, fraction])),
});
export type Stroke = z.infer<typeof strokeSchema>;

/** Counts the points before any is checked, since checking a body full of them takes seconds. */
function withinPointLimit(strokes: unknown, context: z.RefinementCtx): unknown {
  const count = (sum: number, stroke?: { points?: unknown }): number =>
    sum + (Array.isArray(stroke?.points) ? stroke.points.length : 0);
  if (Array.isArray(strokes) && strokes.reduce(count, 0) > limits.pointsPerPlan)
    context.addIssue(`A plan holds at most ${limits.pointsPerPlan} points.`);
  return strokes;
}

export const planFields = {
  name: shortText.min(1, "Give the plan a name."),
  matchId: idSchema.optional().describe("The match that it is for."),
  strokes: z
    .preprocess(
      withinPointLimit,
      z
        .array(strokeSchema)
        .max(
          limits.strokesPerPlan,
          `A plan holds at most ${limits.strokesPerPlan} strokes.`,
        ),
    )
    .default([]),
};
