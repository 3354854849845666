import type { MatchLinks } from "../matches";

/** Where a tap on the crew's screens can lead. */
export type CrewLinks = Pick<
  MatchLinks,
  "entry" | "result" | "edit" | "scout"
> & {
  /** Who is here, and the rota from that match on. */
  rota(fromId?: string): void;
  addLineup(): void;
};
