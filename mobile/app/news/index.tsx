import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { NewsList } from "../../lib/features/news";

export default function NewsRoute(): ReactNode {
  return (
    <Screen
      title="News"
      pane={
        <NewsList
          onOpen={(id) => router.push(`/news/${id}`)}
          onConnect={() => router.push("/connect")}
        />
      }
    />
  );
}
