// The one global beyond the language that rules use. Node, browsers and Hermes all have it.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
