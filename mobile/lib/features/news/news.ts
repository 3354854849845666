import { v5 } from "uuid";
import { getFeed } from "../../api/news";
import { keptStore } from "../../storage/keptStore";
import { parseFeed, type NewsItem } from "./parseFeed";

export const useNews = keptStore<{ items: NewsItem[]; fetchedAt?: number }>(
  "news",
  { items: [] },
);

/** A failure leaves the cached items as they were. */
export async function refreshNews(): Promise<void> {
  const { xml, ageMs, stale } = await getFeed();
  await useNews.keep({ items: parseFeed(xml), fetchedAt: Date.now() - ageMs });
  if (stale)
    throw new Error(
      "The news site isn’t answering, so there may be newer items.",
    );
}

/** A guid is often an address, which would not survive as part of a route. */
export const articleIdOf = (guid: string): string => v5(guid, v5.URL);
