import type { Sound } from "@toolbox/rules/season";

/** Made by scripts/sounds.mjs. */
export const soundFiles: Record<Sound, number> = {
  bugle: require("../../assets/sounds/bugle.wav"),
  buzzes: require("../../assets/sounds/buzzes.wav"),
  bells: require("../../assets/sounds/bells.wav"),
  chime: require("../../assets/sounds/chime.wav"),
  beeps: require("../../assets/sounds/beeps.wav"),
  whistle: require("../../assets/sounds/whistle.wav"),
  buzzer: require("../../assets/sounds/buzzer.wav"),
};

export type SoundBank = {
  /** Call inside a tap: a browser lets a page make sound only after one. */
  wake(): void;
  play(sound: Sound): Promise<void>;
  release(): void;
};
