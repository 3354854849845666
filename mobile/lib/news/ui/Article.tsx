import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Button } from "../../components/Button";
import { Empty } from "../../components/Card";
import { NotFound, Screen } from "../../components/Screen";
import { InAppBrowser } from "../../device/InAppBrowser";
import { articleIdOf, useNews } from "../news";
import { isWebLink } from "../parseFeed";

export function Article({ id }: { id: string }): ReactNode {
  const { items, loaded } = useNews();
  const { title, link } =
    items.find(({ guid }) => articleIdOf(guid) === id) ?? {};
  if (!title || !link) return loaded ? <NotFound what="article" /> : null;
  return (
    <Screen title={title} scroll={false}>
      {InAppBrowser ? (
        <InAppBrowser
          url={link}
          allows={isWebLink}
          failure={
            <Empty
              icon="cloud_off"
              title="Needs a connection"
              hint="Go back and open it again when you are online."
            />
          }
        />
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
