/* eslint-disable no-restricted-syntax -- Only a browser draws this, so text may stand outside Txt. */
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { Empty } from "../components/Card";
import { Loading } from "../components/Loading";
import { Screen } from "../components/Screen";
import { useDownloadPercent } from "../device/sharedScript.web";
import { reloadPage } from "../device/unload.web";

/** Stands in for a route whose script has not arrived. */
export function Download({ failed }: { failed: boolean }): ReactNode {
  const percent = useDownloadPercent();
  // This carries on from the page's own progress, and takes its look from there.
  if (percent !== undefined)
    return (
      <main id="first-visit">
        <h1>Robotics Toolbox</h1>
        <progress aria-label="Download" max={100} value={percent} />
        <p>Downloading part 2 of 2: {percent}%</p>
      </main>
    );
  if (!failed) return <Loading />;
  return (
    <Screen>
      <Empty
        icon="cloud_off"
        title="This screen hasn't downloaded yet"
        hint="It opens as soon as there is a signal. If you have one, reload the app."
      >
        {router.canGoBack() && (
          <Button
            variant="accent"
            label="Go back"
            onPress={() => router.back()}
          />
        )}
        <Button label="Reload the app" onPress={reloadPage} />
      </Empty>
    </Screen>
  );
}
