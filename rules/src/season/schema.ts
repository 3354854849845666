import { z } from "zod";
import { detailFields } from "./detailFields";
import { keys, keySchema, label, noun, span } from "./fields";

export const sections = ["auto", "teleop", "endgame", "penalty"] as const;
export const tiers = [
  "regular",
  "regional",
  "championship",
  "premier",
] as const;
export const sounds = [
  "bugle",
  "buzzes",
  "bells",
  "chime",
  "beeps",
  "whistle",
  "buzzer",
] as const;

export const seasonIdSchema = z
  .string()
  .regex(
    /^[a-z0-9][a-z0-9-]{0,59}$/,
    "Use up to 60 lower-case letters, digits and dashes.",
  );

const help = z.string().max(300);
const points = z.int().min(0).max(10_000);
const seconds = z.int().min(0).max(1800);

const elementSchema = z.strictObject({
  key: keySchema,
  label,
  period: z.enum(sections),
  kind: z.enum(["count", "toggle", "choice"]),
  points: z
    .union([points, z.record(label, points)])
    .describe(
      "Points each. For a choice, option label → points; a sheet stores the option's index.",
    ),
  max: z.int().min(1).max(999).optional(),
  awardedTo: z.enum(["self", "opponent"]).default("self"),
  help: help.optional(),
  row: label
    .optional()
    .describe("Elements of one period with the same row are drawn together."),
  drawer: label
    .optional()
    .describe("Rarely used rows are folded away under this heading."),
  exclusive: z
    .boolean()
    .optional()
    .describe("Only one alliance can hold this element."),
  expects: z
    .strictObject({ key: keySchema, note: help })
    .optional()
    .describe(
      "When this element scores and neither alliance has `key`, the sheet shows `note`.",
    ),
});

const comboSchema = z.strictObject({
  key: keySchema,
  label,
  period: z.enum(["auto", "teleop", "endgame"]),
  points,
  when: z
    .array(z.strictObject({ key: keySchema, atLeast: z.int().min(1) }))
    .min(1)
    .max(20),
});

const rankingBonusSchema = z.strictObject({
  key: keySchema,
  label,
  measure: z.enum(["points", "count"]),
  of: keys.describe("The elements and combos that are added up."),
  unit: noun,
  thresholds: z
    .partialRecord(z.enum(tiers), z.int().min(1))
    .describe("A tier that is left out is unannounced."),
});

const actionSchema = z.strictObject({
  key: keySchema,
  label,
  help: help.optional(),
  role: z
    .enum(["made", "missed", "stopped", "resumed", "defense"])
    .optional()
    .describe(
      "What the action means to accuracy, volley timing and time stopped.",
    ),
  maxCount: z
    .int()
    .min(1)
    .max(9)
    .default(1)
    .describe("How many one tap can record."),
  limit: z
    .strictObject({ times: z.int().min(1), per: z.enum(["match", "period"]) })
    .optional(),
  countsAs: z
    .strictObject({
      auto: keys.optional(),
      teleop: keys.optional(),
      carriesOver: z
        .boolean()
        .optional()
        .describe(
          "A tap in auto also fills the tele-op elements, for a piece that pays twice.",
        ),
      option: z
        .int()
        .min(1)
        .optional()
        .describe("For a choice element, the option's index."),
    })
    .optional()
    .describe("The elements it fills, in order, each up to its maximum."),
  contribution: z
    .number()
    .min(0)
    .max(10_000)
    .optional()
    .describe("Worth of each toward contribution, in place of its points."),
  afterBuzzer: z
    .boolean()
    .optional()
    .describe("Can still be recorded once the match has ended."),
  zone: z
    .enum(["thumb", "near", "far"])
    .default("near")
    .describe("How easy it must be to reach."),
  color: z
    .enum(["green", "yellow", "blue", "purple", "red", "grey"])
    .default("purple"),
  icon: z.string().max(40).optional(),
});

export const pitQuestionSchema = z.strictObject({
  key: keySchema,
  label,
  kind: z.enum(["toggle", "choice", "multi", "number", "text"]),
  options: z.array(label).min(2).max(12).optional(),
});

const fieldImageSchema = z
  .strictObject({
    size: z.number().positive(),
    tiles: z.int().min(1).max(24),
    shapes: z
      .array(
        z.strictObject({
          kind: z.enum(["box", "round"]),
          x: span,
          y: span,
          color: z.enum(["red", "blue", "neutral"]),
          label: label.optional(),
        }),
      )
      .max(200),
  })
  .describe(
    "A square field from above: origin at the centre, audience at negative y, red at negative x.",
  );

export const seasonShape = z.strictObject({
  $schema: z.string().max(300).optional(),
  format: z.literal(1).default(1),
  id: seasonIdSchema,
  name: label,
  rulesVersion: z
    .string()
    .max(200)
    .optional()
    .describe("Which rules update the record follows."),
  autoSeconds: seconds,
  transitionSeconds: seconds,
  teleopSeconds: seconds.min(1),
  endgameSeconds: seconds,
  cues: z
    .array(z.strictObject({ at: seconds, label, sound: z.enum(sounds) }))
    .max(20)
    .default([]),
  elements: z.array(elementSchema).min(1).max(200),
  combos: z.array(comboSchema).max(50).default([]),
  pieces: z.strictObject({ total: z.int().min(1), of: keys }).optional(),
  ranking: z
    .strictObject({
      win: points,
      tie: points,
      bonuses: z.array(rankingBonusSchema).max(10),
    })
    .optional(),
  actions: z.array(actionSchema).max(40).default([]),
  pitQuestions: z.array(pitQuestionSchema).max(40).default([]),
  fieldImage: fieldImageSchema.default({ size: 141.2, tiles: 6, shapes: [] }),
  ...detailFields,
});

export type Season = z.infer<typeof seasonShape>;
export type ScoringElement = Season["elements"][number];
export type ScoutingAction = Season["actions"][number];
export type PitQuestion = Season["pitQuestions"][number];
export type Tiebreak = NonNullable<Season["tiebreaks"]>[number];
export type Section = (typeof sections)[number];
export type Tier = (typeof tiers)[number];
export type Sound = (typeof sounds)[number];
