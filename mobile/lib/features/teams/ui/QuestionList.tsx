import { ownQuestionsOf } from "@toolbox/rules/pits";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty, ListRow } from "../../../components/Card";
import { ListPane } from "../../../components/Pane";
import { NEW } from "../../../editing/types";
import { useEditedList } from "../../../editing/useDraft";
import { useSeason, useSyncState } from "../../../workspace/hooks";
import { kindWords } from "../questionForm";

/** The team's own pit questions of this season, with the removed ones last. */
export function QuestionList({
  onOpen,
}: {
  onOpen(id: string): void;
}): ReactNode {
  const season = useSeason();
  const held = useSyncState(({ records }) => records["pit-questions"]);
  const { hasUnsavedNew, marksOf } = useEditedList("pit-questions");
  return (
    <ListPane
      footer={
        <Button
          variant="accent"
          icon="add"
          label={hasUnsavedNew ? "Continue unsaved question" : "Add a question"}
          onPress={() => onOpen(NEW)}
        />
      }
      list={{
        data: ownQuestionsOf(season.id, held.values()).sort(
          (a, b) => Number(a.deleted) - Number(b.deleted),
        ),
        renderItem: ({ item: { id, label, kind, options, deleted } }) => (
          <ListRow
            title={label}
            detail={
              deleted
                ? "Removed. Its answers are kept."
                : (options?.join(", ") ?? kindWords[kind])
            }
            dim={deleted}
            {...marksOf(id)}
            onPress={() => onOpen(id)}
          />
        ),
        ListEmptyComponent: (
          <Empty
            icon="help"
            title="No questions of our own"
            hint={`Add what your team wants to ask in every ${season.name} pit. The answers can be filtered, compared and exported.`}
          />
        ),
      }}
    />
  );
}
