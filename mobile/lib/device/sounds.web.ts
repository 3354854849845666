import { sounds, type Sound } from "@toolbox/rules/season";
import { Asset } from "expo-asset";
import { soundFiles, type SoundBank } from "./soundFiles";

/** Only Safari has an audio session. Unless its type is "playback", a silenced iPhone stays mute. */
function setSessionType(type: "playback" | "auto"): void {
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = type;
}

/** Safari wants a tap for each audio element, but only one for a whole audio context. */
export function openSounds(): SoundBank {
  const context = new AudioContext();
  const load = async (sound: Sound): Promise<AudioBuffer> => {
    const reply = await fetch(Asset.fromModule(soundFiles[sound]).uri);
    return context.decodeAudioData(await reply.arrayBuffer());
  };
  const buffers = new Map(sounds.map((sound) => [sound, load(sound)]));
  // A file that failed to load is reported by `play`.
  void Promise.allSettled(buffers.values());
  let waking: Promise<void> | undefined;
  return {
    wake() {
      // Not before this tap, since "playback" also pauses the user's music.
      setSessionType("playback");
      waking = context.resume();
    },
    async play(sound) {
      const buffer = await buffers.get(sound);
      await waking;
      // A suspended context would save the sound up and play it at the next tap.
      if (context.state !== "running") throw new Error("Sound is blocked.");
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(context.destination);
      source.start();
    },
    release() {
      void context.close();
      setSessionType("auto");
    },
  };
}
