import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Article } from "../../lib/features/news";

export default function ArticleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Article id={id} />;
}
