import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { NotFound, Screen } from "../../../components/Screen";
import { InAppBrowser } from "../../../device/InAppBrowser";
import { useConnected } from "../../../workspace/useSyncDriver";
import { articleIdOf, useNews } from "../news";
import { isWebLink } from "../parseFeed";

const offline = (
  <Empty
    icon="cloud_off"
    title="Needs a connection"
    hint="Open it again when you are online."
  />
);

export function Article({ id }: { id: string }): ReactNode {
  const { items, loaded } = useNews();
  const connected = useConnected();
  const { title, link } =
    items.find(({ guid }) => articleIdOf(guid) === id) ?? {};
  if (!title || !link) return loaded ? <NotFound what="article" /> : null;
  return (
    <Screen title={title} scroll={!InAppBrowser}>
      {InAppBrowser ? (
        <InAppBrowser url={link} allows={isWebLink} failure={offline} />
      ) : !connected ? (
        offline
      ) : (
        <Empty icon="newspaper" title={title}>
          <Button
            icon="open_in_new"
            label="Open the article"
            onPress={() => Linking.openURL(link)}
          />
        </Empty>
      )}
    </Screen>
  );
}
