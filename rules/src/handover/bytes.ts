import { HandoverError } from "./errors";

export function pushVarint(out: number[], value: number): void {
  for (; value >= 128; value = Math.floor(value / 128))
    out.push(128 + (value % 128));
  out.push(value);
}

export class ByteReader {
  position = 0;
  constructor(private readonly bytes: Uint8Array) {}

  byte(): number {
    const byte = this.bytes[this.position++];
    if (byte === undefined) throw new HandoverError("damaged");
    return byte;
  }

  varint(): number {
    for (let value = 0, scale = 1; scale < 2 ** 56; scale *= 128) {
      const byte = this.byte();
      value += (byte % 128) * scale;
      if (byte < 128) return value;
    }
    throw new HandoverError("damaged");
  }
}

const crcTable = Array.from({ length: 256 }, (_, entry) => {
  for (let bit = 0; bit < 8; bit++)
    entry = (entry >>> 1) ^ (entry & 1 ? 0xedb88320 : 0);
  return entry;
});

/** CRC-32 as four bytes. fflate keeps its own private, and does not check it when inflating. */
export function checksum(bytes: Iterable<number>): number[] {
  let crc = -1;
  for (const byte of bytes)
    crc = (crc >>> 8) ^ (crcTable[(crc ^ byte) & 255] ?? 0);
  return [24, 16, 8, 0].map((shift) => (~crc >>> shift) & 255);
}

// RFC 9285. The base45 package decodes only with Node's Buffer, and accepts any text.
const alphabet = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ $%*+-./:";

export function toBase45(bytes: readonly number[]): string {
  let text = "";
  for (let at = 0; at < bytes.length; at += 2) {
    const [first = 0, second] = [bytes[at], bytes[at + 1]];
    let value = second === undefined ? first : first * 256 + second;
    for (let left = second === undefined ? 2 : 3; left > 0; left--) {
      text += alphabet.charAt(value % 45);
      value = Math.floor(value / 45);
    }
  }
  return text;
}

export function fromBase45(text: string): Uint8Array {
  const bytes: number[] = [];
  for (let at = 0; at < text.length; at += 3) {
    const digits = [...text.slice(at, at + 3)].map((char) =>
      alphabet.indexOf(char),
    );
    const value = digits.reduceRight((sum, digit) => sum * 45 + digit, 0);
    if (
      digits.length < 2 ||
      digits.includes(-1) ||
      value >= 256 ** (digits.length - 1)
    )
      throw new HandoverError("damaged");
    if (digits.length === 3) bytes.push(value >> 8);
    bytes.push(value & 255);
  }
  return Uint8Array.from(bytes);
}
