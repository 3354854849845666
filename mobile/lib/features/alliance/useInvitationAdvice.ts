import {
  weighInvitation,
  type InvitationAdvice,
  type Ratings,
} from "@toolbox/rules/rating";
import { weakMapMemoize } from "reselect";
import { useInIdleTime } from "../figures";
import { isRanked, selectionOf, type Selection } from "../playoffs";
import type { PickListState } from "./usePickList";

const jobOf = weakMapMemoize(
  (ratings: Ratings, { setUp, answers }: Selection, ourTeam: number) =>
    () =>
      weighInvitation(ratings, setUp, answers, ourTeam),
);

const verdicts: Record<InvitationAdvice["advice"], string> = {
  accept: "accept",
  decline: "decline",
  "too close": "too close to call",
};

/** `verdict` follows "If it’s us:", and `text` gives its reason. */
type Advice = { verdict: string; text: string };

/** What to answer the alliance whose turn it is. None when it can't invite us. */
export function useInvitationAdvice({
  figures,
  ratings,
  ourTeam,
}: PickListState): Advice | undefined {
  const selection = selectionOf(figures);
  const isInvitable = selection.invitable.includes(ourTeam);
  const canTell = isRanked(figures, ourTeam) && ratings?.hasData !== false;
  const answer = useInIdleTime(
    isInvitable && canTell && ratings
      ? jobOf(ratings, selection, ourTeam)
      : undefined,
  );
  if (!isInvitable) return undefined;
  if (answer) return { verdict: verdicts[answer.advice], text: answer.text };
  if (canTell)
    return { verdict: "…", text: "Weighing it against our own alliance…" };
  return {
    verdict: "too little data",
    text: "Advice needs our rank, and results or scouting. If we decline, we play on only as a lead.",
  };
}
