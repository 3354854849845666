import type { MatchRef } from "@toolbox/rules/lineup";
import { matchLabel } from "@toolbox/rules/records";
import type { Run } from "@toolbox/rules/scouting";
import { parseWholeNumber } from "@toolbox/rules/typed";
import type { Draft, DraftKind } from "../../editing/types";
import type { EntryFields } from "./formSchema";

/** An entry while it is written: its numbers are still the text that was typed. */
export type EntryForm = Omit<EntryFields, "matchNumber" | "teamNumber"> & {
  matchNumber: string;
  teamNumber: string;
};
export type FormProps = {
  form: EntryForm;
  onChange(change: Partial<EntryForm>): void;
};

export type ScoutingStep = "setup" | "live" | "review";

/** The draft of a new entry is the match in progress, so it also holds how far that has come. */
export type EntryValues = EntryForm & {
  step?: ScoutingStep;
  /** What was next when this set-up was typed. It is dropped once its own match has gone by. */
  nextThen?: MatchRef & { competitionId?: string };
  run?: Run;
  /** The page of the tap log that continues `run`, and the time when it was begun. */
  tapPage?: { id: string; since: number };
  /** This entry is of a replay, so saving it voids the play before. */
  replayed?: boolean;
};
export type EntryDraft = Draft<"match-scouts", EntryValues>;

export function formOf({
  matchNumber,
  teamNumber,
  ...rest
}: Partial<EntryFields>): EntryForm {
  return {
    level: "qualification",
    alliance: "red",
    events: [],
    comments: "",
    unfinished: false,
    noShow: false,
    training: false,
    ...rest,
    matchNumber: String(matchNumber ?? ""),
    teamNumber: String(teamNumber ?? ""),
  };
}

export const entryKind: DraftKind<"match-scouts", EntryValues> = {
  name: "match-scouts",
  blank: formOf({}),
  valuesOf: formOf,
};

export function beginMatch(draft: EntryDraft, form: EntryForm): void {
  draft.discard();
  draft.edit({
    ...form,
    step: form.noShow ? "review" : "live",
    // A no-show has no clock to start, and any other match replaces this.
    startedAt: new Date().toISOString(),
  });
}

export function typedMatch({ level, matchNumber, play }: EntryForm): MatchRef {
  return { level, play, matchNumber: parseWholeNumber(matchNumber) };
}

export function formTitle(form: EntryForm): string {
  const [match, team] = [typedMatch(form), parseWholeNumber(form.teamNumber)];
  return match.matchNumber && team
    ? `${matchLabel(match)} · Team ${team}`
    : "Unsaved match";
}
