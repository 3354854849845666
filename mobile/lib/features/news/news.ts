import { v5 } from "uuid";
import { getFeed } from "../../api/news";
import { loadLater } from "../../device/loadLater";
import { useAccount } from "../../storage/account";
import { persistedStore } from "../../storage/persistedStore";
import type { NewsItem } from "./parseFeed";

export const useNews = persistedStore<{
  items: NewsItem[];
  fetchedAt?: number;
}>("news", { items: [] });

/** A failure, or a feed that has come empty, leaves the cached items as they were. */
export async function refreshNews(): Promise<void> {
  if (!useAccount.getState().user) return;
  const { xml, ageMs, stale, origin } = await getFeed();
  // Its libraries are large, and every launch would load them with the shared script.
  const reader = await loadLater(() => import("./parseFeed"));
  if (!reader)
    throw new Error("The news needs a connection. Try again with one.");
  const items = reader.parseFeed(xml, origin);
  if (items.length === 0)
    throw new Error("The news site sent no items. Try again later.");
  await useNews.update({ items, fetchedAt: Date.now() - ageMs });
  if (stale)
    throw new Error(
      "The news site isn’t answering, so there may be newer items.",
    );
}

/** A guid is often an address, which would not survive as part of a route. */
export const articleIdOf = (guid: string): string => v5(guid, v5.URL);

export type ArticleLink = { title: string; link: string };

export function useArticle(id: string): {
  loaded: boolean;
  article?: ArticleLink;
} {
  const { items, loaded } = useNews();
  const { title, link } =
    items.find(({ guid }) => articleIdOf(guid) === id) ?? {};
  return { loaded, article: title && link ? { title, link } : undefined };
}
