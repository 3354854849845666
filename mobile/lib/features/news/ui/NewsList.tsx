import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { ReactNode } from "react";
import { Linking, RefreshControl, StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Card, Empty, ListRow, Row } from "../../../components/Card";
import { ListPane } from "../../../components/Pane";
import { ErrorText, Txt } from "../../../components/Txt";
import { useNow } from "../../../components/useNow";
import { InAppBrowser } from "../../../device/InAppBrowser";
import { useAccount } from "../../../storage/account";
import { ConnectButton } from "../../../workspace/ConnectButton";
import { useRefresh } from "../../../workspace/useRefresh";
import { useConnected } from "../../../workspace/useSyncDriver";
import { articleIdOf, refreshNews, useNews } from "../news";
import type { NewsItem } from "../parseFeed";

type Props = { onOpen(articleId: string): void };

const needsServer = "News comes through a team’s server.";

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
  onOpen,
}: Props & { item: NewsItem }): ReactNode {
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
      ? onOpen(articleIdOf(guid))
      : void Linking.openURL(link);
  return <ListRow title={title} detail={detail} onPress={open} />;
}

export function NewsList({
  onOpen,
  onConnect,
}: Props & { onConnect(): void }): ReactNode {
  const { items, fetchedAt } = useNews();
  const { refresh, busy, error } = useRefresh(refreshNews);
  const connected = useConnected();
  const signedIn = useAccount(({ user }) => user !== undefined);
  return (
    <ListPane
      list={{
        data: items,
        keyExtractor: ({ guid }) => guid,
        renderItem: ({ item }) => <Headline item={item} onOpen={onOpen} />,
        refreshControl: (
          <RefreshControl
            refreshing={busy}
            onRefresh={refresh}
            tintColor={colors.accent.rest}
          />
        ),
        ListHeaderComponent:
          !signedIn && items.length === 0 ? null : (
            <Row>
              <View style={styles.status}>
                {fetchedAt !== undefined && <Age since={fetchedAt} />}
                {!signedIn ? (
                  <Txt>{needsServer}</Txt>
                ) : connected ? (
                  <ErrorText>{error}</ErrorText>
                ) : (
                  <Txt>You’re offline, so articles won’t open.</Txt>
                )}
              </View>
              <IconButton
                icon="refresh"
                label="Refresh"
                disabled={busy || !signedIn}
                onPress={refresh}
              />
            </Row>
          ),
        ListEmptyComponent: busy ? (
          <Empty icon="newspaper" title="Fetching the news…" />
        ) : (
          <Empty
            icon="newspaper"
            title="No news yet"
            hint={
              signedIn ? "Refresh when you have a connection." : needsServer
            }
          >
            {!signedIn && <ConnectButton onPress={onConnect} />}
          </Empty>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ status: { flex: 1 } });
