export const pageSize = 200;

/** Text by key. One `set` is stored whole or not at all, and has been stored when it resolves. */
export type KeyValue = {
  get(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  /** Visits everything under `prefix` at least once, a page at a time, so that a tap can come between pages. */
  scan(prefix: string, visit: (text: string) => void): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  set(entries: [string, string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Reports the keys under `prefix` that another browser tab has changed, until stopped. */
  watch?(prefix: string, onChange: (keys: string[]) => void): () => void;
};
