/** A file to fetch. There is no time limit but `signal`. */
export type Transfer = {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  onBytes?(received: number): void;
};
