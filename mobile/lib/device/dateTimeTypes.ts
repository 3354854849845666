export type DateTimeProps = {
  /** Spoken before "date" and "time". */
  label: string;
  /** NaN while a browser's box is incomplete. */
  value: number;
  onChange(value: number): void;
};
