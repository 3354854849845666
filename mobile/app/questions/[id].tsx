import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { DeleteButton } from "../../lib/editing/buttons";
import { NEW } from "../../lib/editing/types";
import { QuestionForm } from "../../lib/features/teams";
import { useRecord } from "../../lib/workspace/hooks";

export default function QuestionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const question = useRecord("pit-questions", id);
  if (id !== NEW && !question) return <NotFound what="question" />;
  return (
    <Screen
      title={question ? "Pit question" : "Add a question"}
      right={
        <DeleteButton
          name="pit-questions"
          id={id}
          label="Remove the question"
          onDeleted={goBack}
        />
      }
      pane={<QuestionForm key={id} id={id} onSaved={goBack} />}
    />
  );
}
