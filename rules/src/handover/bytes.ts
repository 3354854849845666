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

/** The list grows only as values are read, so a false count runs out of bytes before it takes memory. */
export function repeat<Value>(count: number, read: () => Value): Value[] {
  const values: Value[] = [];
  while (values.length < count) values.push(read());
  return values;
}

const crcTable = Int32Array.from({ length: 256 }, (_, entry) => {
  for (let bit = 0; bit < 8; bit++)
    entry = (entry >>> 1) ^ (entry & 1 ? 0xedb88320 : 0);
  return entry;
});

/** CRC-32 as four bytes. fflate keeps its own private, and does not check it when inflating. */
export function checksum(bytes: ArrayLike<number>): number[] {
  let crc = -1;
  for (let at = 0; at < bytes.length; at++)
    crc = (crc >>> 8) ^ (crcTable[(crc ^ (bytes[at] ?? 0)) & 255] ?? 0);
  return [24, 16, 8, 0].map((shift) => (~crc >>> shift) & 255);
}

/** What follows a checksum, or an error if the two don't agree. */
export function afterChecksum(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const body = bytes.slice(4);
  if (checksum(body).join() !== bytes.subarray(0, 4).join())
    throw new HandoverError("damaged");
  return body;
}

/** A checksum and the bytes, in base64url. */
export function toSealedText(bytes: Uint8Array): string {
  const parts = [String.fromCharCode(...checksum(bytes))];
  for (let at = 0; at < bytes.length; at += 4096)
    parts.push(String.fromCharCode(...bytes.subarray(at, at + 4096)));
  return btoa(parts.join(""))
    .replace(/\+/g, "-")
    .replace(/\//g, "_")
    .replace(/=/g, "");
}

export function fromSealedText(text: string): Uint8Array<ArrayBuffer> {
  if (/[^\w-]/.test(text) || text.length % 4 === 1)
    throw new HandoverError("damaged");
  const padded = text.padEnd(4 * Math.ceil(text.length / 4), "=");
  const chars = atob(padded.replace(/-/g, "+").replace(/_/g, "/"));
  const bytes = new Uint8Array(chars.length);
  for (let at = 0; at < chars.length; at++) bytes[at] = chars.charCodeAt(at);
  return afterChecksum(bytes);
}

// RFC 9285. The base45 package decodes only with Node's Buffer, and accepts any text.
const alphabet = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ $%*+-./:";
const digitsByCode = Int8Array.from({ length: 128 }, (_, code) =>
  alphabet.indexOf(String.fromCharCode(code)),
);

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
  const bytes = new Uint8Array(Math.floor((2 * text.length) / 3));
  for (let at = 0, filled = 0; at < text.length; at += 3) {
    const digits = Math.min(3, text.length - at);
    let value = 0;
    for (let place = digits - 1; place >= 0; place--) {
      const digit = digitsByCode[text.charCodeAt(at + place)] ?? -1;
      if (digit < 0) throw new HandoverError("damaged");
      value = value * 45 + digit;
    }
    if (digits < 2 || value >= 256 ** (digits - 1))
      throw new HandoverError("damaged");
    if (digits === 3) bytes[filled++] = value >> 8;
    bytes[filled++] = value & 255;
  }
  return bytes;
}
