/** Text by key. One `set` is stored whole or not at all, and has been stored when it resolves. */
export type KeyValue = {
  get(key: string): Promise<string | null>;
  entries(prefix: string): Promise<[string, string][]>;
  set(entries: [string, string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
};
