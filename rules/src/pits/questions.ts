import type { OwnQuestion } from "../records";
import type { PitQuestion, Season } from "../season";

/** The key of its answers in a pit record. It holds the whole random id, so no other question has it. */
export function ownQuestionKey({ id }: Pick<OwnQuestion, "id">): string {
  return `own_${id.replaceAll("-", "")}`;
}

/** The team's own questions of one season, oldest first, removed ones included. */
export function ownQuestionsOf(
  seasonId: string,
  own: Iterable<OwnQuestion>,
): OwnQuestion[] {
  return [...own]
    .filter((question) => question.seasonId === seasonId)
    .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
}

/** What the pit form asks: the season's questions, then the team's own. `withRemoved` adds those that were asked once. */
export function pitQuestionsOf(
  season: Pick<Season, "id" | "pitQuestions">,
  own: Iterable<OwnQuestion>,
  { withRemoved = false } = {},
): PitQuestion[] {
  return [
    ...season.pitQuestions,
    ...ownQuestionsOf(season.id, own)
      .filter(({ deleted }) => withRemoved || !deleted)
      .map(({ id, label, kind, options }) => ({
        key: ownQuestionKey({ id }),
        label,
        kind,
        options,
      })),
  ];
}
