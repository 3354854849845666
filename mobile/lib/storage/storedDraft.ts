/** One merge unit as its user left it, and the record's value when they first changed it. Null is none. */
type UnitChange = { value: unknown; replaced: unknown };
export type Changes = Record<string, UnitChange>;
/** New changes by unit. Null takes a unit's change away. */
export type Step = Record<string, UnitChange | null>;

/** What one draft's storage key holds. */
export type StoredDraft = {
  /** The record's id. A new record has it from its first change, so saving twice makes one record. */
  id: string;
  /** Where the team was when the work began. */
  seasonId: string;
  competitionId?: string;
  /** Absent while nothing is unsaved. */
  draft?: Changes;
  /** What a new record's editor opened with. */
  start?: object;
  /** What the last save passed on to the next new record. */
  carried?: object;
  /** The latest step is last. */
  undo?: Step[];
  redo?: Step[];
};
