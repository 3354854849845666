import { z } from "zod";
import { keys, keySchema, label, noun, span } from "./fields";

const tiebreakSchema = z.strictObject({
  key: keySchema,
  label,
  measure: z
    .enum(["score", "auto", "points", "count"])
    .describe(
      "The score without foul points, the auto points, or the points or count of what `of` lists.",
    ),
  of: keys.optional().describe("The elements and combos that are added up."),
  atLeast: z
    .int()
    .min(1)
    .optional()
    .describe("An element below this count, or option index, adds nothing."),
});

const startSidesSchema = z.strictObject({
  question: keySchema
    .optional()
    .describe(
      "The pit question that asks for the side. An option that no side names means either.",
    ),
  blue: z
    .enum(["turned", "mirrored"])
    .describe("Blue's sides are red's turned 180°, or mirrored left to right."),
  sides: z
    .array(
      z.strictObject({
        label: label.describe('Words that follow "starts", such as "left".'),
        answer: label
          .optional()
          .describe("The question's option for this side."),
        x: span,
        y: span,
      }),
    )
    .min(2)
    .max(6)
    .describe("Each side's area of the field drawing, for a red robot."),
});

const theirKeys = z.record(keySchema, keySchema).optional();

/** The fields of revision 2. A record may lack any of them, so read them through `seasonDetails`. */
export const detailFields = {
  tiebreaks: z
    .array(tiebreakSchema)
    .max(8)
    .optional()
    .describe("What orders the standings after ranking points, first to last."),
  startSides: startSidesSchema.optional(),
  words: z
    .strictObject({
      attempt: noun.describe("One try at scoring, made or missed."),
      volley: noun.describe("The attempts that a robot makes in one go."),
    })
    .optional(),
  cycle: z
    .strictObject({ of: keys, unit: noun })
    .optional()
    .describe("The elements whose taps give a practice run's cycle time."),
  ftcScout: z
    .strictObject({
      season: z.int().min(2000).max(9999).describe("Its `eventSeason`."),
      bonuses: theirKeys,
      tiebreaks: theirKeys,
    })
    .optional()
    .describe(
      "For saved FTCScout files: our key → the key in an alliance's scores.",
    ),
};
