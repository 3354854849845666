import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { QuestionList } from "../../lib/features/teams";

export default function QuestionsRoute(): ReactNode {
  return (
    <Screen
      title="Our pit questions"
      pane={<QuestionList onOpen={(id) => router.push(`/questions/${id}`)} />}
    />
  );
}
