import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../lib/components/Screen";
import { Article, useArticle } from "../../lib/features/news";

export default function ArticleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { loaded, article } = useArticle(id);
  if (!article) return loaded && <NotFound what="article" />;
  return <Screen title={article.title} pane={<Article {...article} />} />;
}
