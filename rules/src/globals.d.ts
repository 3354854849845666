// The globals beyond the language that rules use. Node, browsers and Hermes all have them.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
