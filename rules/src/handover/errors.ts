export const handoverLimits = {
  frames: 999,
  unpackedBytes: 32_000_000,
  /** Values and characters once repeats are written out. */
  weight: 100_000_000,
  values: 8_000_000,
  nesting: 16,
  fileBytes: 50_000_000,
} as const;

const messages = {
  foreign: "This isn't a hand-over from this app.",
  damaged: "This hand-over is damaged. Ask for it again.",
  newer:
    "This hand-over comes from a newer version of the app. Update this one first.",
  oversized: "This hand-over is too large. Pass on one competition at a time.",
  incomplete: "Some of this hand-over's codes are missing.",
  mixed: "These codes belong to different hand-overs.",
  workspace: "This hand-over comes from another workspace.",
};

export class HandoverError extends Error {
  constructor(readonly reason: keyof typeof messages) {
    super(messages[reason]);
  }
}
