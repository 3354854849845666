import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { InAppBrowser } from "../../../device/InAppBrowser";
import { useConnected } from "../../../workspace/useSyncDriver";
import type { ArticleLink } from "../news";
import { isWebLink } from "../webLink";

const offline = (
  <Empty
    icon="cloud_off"
    title="Needs a connection"
    hint="Open it again when you are online."
  />
);

export function Article({ title, link }: ArticleLink): ReactNode {
  const connected = useConnected();
  return (
    <Pane scroll={!InAppBrowser}>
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
    </Pane>
  );
}
