/** A name may hold what a user typed. Only characters that every file system and file address accepts stay. */
export function safeFileName(name: string): string {
  const [, stem = "", ending = ""] = /^(.*?)(\.\w+)?$/s.exec(name) ?? [];
  const plain = stem
    .replace(/[^\p{L}\p{M}\p{N}_.]+/gu, "-")
    .replace(/^[-.]+|[-.]+$/g, "");
  // File systems take 255 bytes, and a letter can need four.
  return ([...plain].slice(0, 60).join("") || "file") + ending;
}
