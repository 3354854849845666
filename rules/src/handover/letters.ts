import type { ByteReader } from "./bytes";

// Keys, names and short comments take 5 bits a letter, since one entry is too short for deflate to help.
const common = "abcdefghijklmnopqrstuvwxyz -,";
const rare = "0123456789._'!?/&()+:;%#";
const [capital, other, end] = [29, 30, 31];
export const plainLetters = common + common.toUpperCase() + rare;

export function packLetters(word: string): number[] {
  const symbols = [...word].flatMap((char) => {
    if (common.includes(char)) return [common.indexOf(char)];
    return rare.includes(char)
      ? [other, rare.indexOf(char)]
      : [capital, common.indexOf(char.toLowerCase())];
  });
  const bits = [...symbols, end]
    .map((symbol) => symbol.toString(2).padStart(5, "0"))
    .join("");
  return (bits.match(/.{1,8}/g) ?? []).map((byte) =>
    parseInt(byte.padEnd(8, "0"), 2),
  );
}

export function readLetters(reader: ByteReader): string {
  let [held, bits, word] = [0, 0, ""];
  const next = (): number => {
    if (bits < 5)
      [held, bits] = [((held << 8) | reader.byte()) & 0xffff, bits + 8];
    bits -= 5;
    return (held >> bits) & 31;
  };
  for (let symbol = next(); symbol !== end; symbol = next()) {
    if (symbol === capital) word += common.charAt(next()).toUpperCase();
    else word += symbol === other ? rare.charAt(next()) : common.charAt(symbol);
  }
  return word;
}
