// Reed-Solomon erasure coding. The bytes at one place in the pieces 0 to n - 1 are taken as a
// polynomial's values at 0 to n - 1, and a spare piece holds its value at a later index. Any n values
// fix the polynomial, so any n pieces give all the others. The arithmetic is that of GF(256), in
// which adding and subtracting are both XOR.

const powers = new Uint8Array(2 * 255);
const logs = new Uint8Array(256);
for (let log = 0, value = 1; log < 255; log++) {
  powers[log] = powers[log + 255] = value;
  logs[value] = log;
  value = (value << 1) ^ (value & 128 ? 0x11d : 0);
}

const mostSpares = 16;

/** How many spare pieces go with `total` plain ones. An index has to fit a byte. */
export function spareCount(total: number): number {
  return total > 1 ? Math.max(0, Math.min(total, mostSpares, 256 - total)) : 0;
}

/** Works out a piece that is not among `known`, which has as many as there are plain ones. Short pieces count as ending in zeros. */
export function pieceAt(
  index: number,
  known: ReadonlyMap<number, Uint8Array>,
  length: number,
): Uint8Array {
  const result = new Uint8Array(length);
  for (const [own, piece] of known) {
    // The logarithm of this piece's Lagrange weight.
    let weight = 0;
    for (const other of known.keys())
      if (other !== own)
        weight += 255 + (logs[index ^ other] ?? 0) - (logs[own ^ other] ?? 0);
    const scaled = powers.subarray(weight % 255);
    for (let at = 0; at < length; at++) {
      const byte = piece[at];
      if (byte) result[at] = (result[at] ?? 0) ^ (scaled[logs[byte] ?? 0] ?? 0);
    }
  }
  return result;
}
