import { z } from "zod";
import {
  fraction,
  idSchema,
  itemIdSchema,
  shortText,
  stationKeySchema,
  teamNumberSchema,
} from "./fields";
import { limits } from "./limits";

const pointSchema = z.tuple([fraction, fraction]);

const strokeSchema = z.object({
  id: itemIdSchema
    .optional()
    .catch(undefined)
    .describe("Leave it out of a new stroke. Strokes are drawn in its order."),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/, "A colour is written #rrggbb."),
  width: z.int().min(1).max(100),
  points: z.array(pointSchema),
  arrow: z.boolean().optional().describe("It ends in an arrowhead."),
});
export type Stroke = z.infer<typeof strokeSchema>;

const markerSchema = z.object({
  team: teamNumberSchema.optional(),
  at: pointSchema.optional().describe("Absent means at its alliance's wall."),
});
export type RobotMarker = z.infer<typeof markerSchema>;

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
  robots: z
    .record(stationKeySchema, markerSchema)
    .optional()
    .describe("The robot markers on the field, by station."),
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
