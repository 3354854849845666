// Synthesises the timer's sounds into mobile/assets/sounds. Run it after changing a tune.
import { Buffer } from "node:buffer";
import { writeFileSync } from "node:fs";

const RATE = 11_025;

/** A voice is its overtones as [multiple of the pitch, loudness], and how fast it fades. */
const brass = {
  fade: 0.6,
  overtones: [
    [1, 1],
    [2, 0.7],
    [3, 0.5],
    [4, 0.3],
  ],
};
const reed = {
  fade: 0,
  overtones: [
    [1, 1],
    [3, 0.8],
    [5, 0.6],
    [7, 0.5],
    [9, 0.4],
  ],
};
const bell = {
  fade: 5,
  overtones: [
    [1, 1],
    [2.76, 0.5],
    [4.1, 0.2],
  ],
};
const pure = { fade: 0, overtones: [[1, 1]] };
const trill = {
  fade: 0,
  overtones: [
    [1, 1],
    [1.013, 0.7],
  ],
};

const thrice = (pitch, gap, length) =>
  [0, 1, 2].map((index) => [pitch, index * gap, length]);

/** A note is [pitch in Hz, start, length], in seconds. */
const tunes = {
  bugle: [
    brass,
    [
      [392, 0, 0.13],
      [523, 0.14, 0.13],
      [659, 0.28, 0.13],
      [784, 0.42, 0.5],
    ],
  ],
  buzzes: [reed, thrice(220, 0.3, 0.22)],
  bells: [bell, thrice(988, 0.28, 0.5)],
  chime: [
    bell,
    [
      [784, 0, 0.6],
      [1175, 0.2, 0.7],
    ],
  ],
  beeps: [pure, thrice(1320, 0.2, 0.12)],
  whistle: [
    trill,
    [
      [2300, 0, 0.2],
      [2300, 0.26, 0.55],
    ],
  ],
  buzzer: [reed, [[185, 0, 1.5]]],
};

function render({ fade, overtones }, notes) {
  const seconds = Math.max(...notes.map(([, start, length]) => start + length));
  const samples = new Float64Array(Math.ceil(seconds * RATE) + 1);
  for (const [pitch, start, length] of notes) {
    for (let index = 0; index < length * RATE; index++) {
      const t = index / RATE;
      // Short ramps at both ends keep a note from clicking.
      const envelope =
        Math.min(1, t / 0.005, (length - t) / 0.02) * Math.exp(-fade * t);
      for (const [multiple, loudness] of overtones)
        samples[Math.floor(start * RATE) + index] +=
          envelope * loudness * Math.sin(2 * Math.PI * pitch * multiple * t);
    }
  }
  const peak = Math.max(...samples.map(Math.abs));
  return Int16Array.from(samples, (sample) => (sample / peak) * 30_000);
}

/** 16-bit mono PCM. */
function wav(samples) {
  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write("data", 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

for (const [name, [voice, notes]] of Object.entries(tunes))
  writeFileSync(
    new URL(`../mobile/assets/sounds/${name}.wav`, import.meta.url),
    wav(render(voice, notes)),
  );
