export const handoverLimits = {
  frames: 999,
  unpackedBytes: 32_000_000,
  /** Values and characters once repeats are written out. */
  weight: 100_000_000,
  values: 8_000_000,
  nesting: 16,
  fileBytes: 200_000_000,
  /** As text they grow by a third, which leaves a file room for its records. */
  photoBytes: 110_000_000,
} as const;

const messages = {
  foreign: "This isn't a hand-over or a backup from this app.",
  damaged:
    "This hand-over or backup is damaged or cut short. Ask for it again.",
  newer:
    "This hand-over comes from a newer version of the app. Update this one first.",
  oversized: "This hand-over is too large. Pass on one competition at a time.",
  incomplete: "Part of this hand-over or backup is missing.",
  mixed: "These codes belong to different hand-overs.",
  encoding:
    "This file was saved again as UTF-16. Use the original, or save it as UTF-8.",
  workspace: "This hand-over comes from another workspace.",
};

export class HandoverError extends Error {
  constructor(readonly reason: keyof typeof messages) {
    super(messages[reason]);
  }
}
