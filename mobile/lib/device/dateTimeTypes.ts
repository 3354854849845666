export type DateTimeProps = {
  /** Spoken before "date" and "time". */
  label: string;
  /** NaN while a browser's box is incomplete. */
  value: number;
  /** Asks for a day alone. `onChange` then gets a time within it. */
  dayOnly?: boolean;
  onChange(value: number): void;
};
