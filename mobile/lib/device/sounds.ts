import { sounds } from "@toolbox/rules/season";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { soundFiles, type SoundBank } from "./soundFiles";

/** Loads every sound ahead of time, so that each starts on its second. */
export function openSounds(): SoundBank {
  // Without this an iPhone whose ring switch is off stays mute.
  const ready = setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
  });
  // Otherwise iOS closes the audio session after each sound, which can cut off the next.
  const options = { keepAudioSessionActive: true };
  const players = new Map(
    sounds.map((sound) => [
      sound,
      createAudioPlayer(soundFiles[sound], options),
    ]),
  );
  return {
    wake() {},
    async play(sound) {
      await ready;
      await players.get(sound)?.seekTo(0);
      players.get(sound)?.play();
    },
    release() {
      for (const player of players.values()) player.release();
      players.clear();
    },
  };
}
