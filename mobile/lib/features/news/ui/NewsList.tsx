import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Linking, RefreshControl } from "react-native";
import { colors } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Card, Empty, ListRow } from "../../../components/Card";
import { ListScreen } from "../../../components/Screen";
import { ErrorText, Txt } from "../../../components/Txt";
import { useNow } from "../../../components/useNow";
import { InAppBrowser } from "../../../device/InAppBrowser";
import { useRefresh } from "../../../workspace/useRefresh";
import { useConnected } from "../../../workspace/useSyncDriver";
import { articleIdOf, refreshNews, useNews } from "../news";
import type { NewsItem } from "../parseFeed";

function Age({ since }: { since: number }): ReactNode {
  const now = useNow(30_000);
  return (
    <Txt>
      Updated{" "}
      {now - since < 60_000
        ? "just now"
        : `${formatDistanceStrict(since, now)} ago`}
    </Txt>
  );
}

function Headline({
  item: { guid, title, link, published, summary },
}: {
  item: NewsItem;
}): ReactNode {
  const detail = [
    published && format(new Date(published), "d MMM yyyy"),
    summary,
  ]
    .filter(Boolean)
    .join("\n");
  if (!link)
    return (
      <Card>
        <Txt kind="control">{title}</Txt>
        <Txt>{detail}</Txt>
      </Card>
    );
  const open = (): void =>
    InAppBrowser || !useConnected.getState()
      ? router.push(`/news/${articleIdOf(guid)}`)
      : void Linking.openURL(link);
  return <ListRow title={title} detail={detail} onPress={open} />;
}

export function NewsList(): ReactNode {
  const { items, fetchedAt } = useNews();
  const { refresh, busy, error } = useRefresh(refreshNews);
  const connected = useConnected();
  return (
    <ListScreen
      title="News"
      right={
        <IconButton
          icon="refresh"
          label="Refresh"
          disabled={busy}
          onPress={refresh}
        />
      }
      list={{
        data: items,
        keyExtractor: ({ guid }) => guid,
        renderItem: ({ item }) => <Headline item={item} />,
        refreshControl: (
          <RefreshControl
            refreshing={busy}
            onRefresh={refresh}
            tintColor={colors.accent.rest}
          />
        ),
        ListHeaderComponent: (
          <>
            {fetchedAt !== undefined && <Age since={fetchedAt} />}
            {connected ? (
              <ErrorText>{error}</ErrorText>
            ) : (
              <Txt>You’re offline, so articles won’t open.</Txt>
            )}
          </>
        ),
        ListEmptyComponent: busy ? (
          <Empty icon="newspaper" title="Fetching the news…" />
        ) : (
          <Empty
            icon="newspaper"
            title="No news yet"
            hint="Refresh when you have a connection."
          />
        ),
      }}
    />
  );
}
