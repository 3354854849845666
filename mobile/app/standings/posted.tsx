import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { WithCompetition } from "../../lib/features/lineup";
import { PostedOrder } from "../../lib/features/standings";

export default function PostedOrderRoute(): ReactNode {
  return (
    <Screen
      title="Posted order"
      pane={
        <WithCompetition onChoose={() => router.push("/competition")}>
          {(competition) => (
            <PostedOrder competition={competition} onSaved={goBack} />
          )}
        </WithCompetition>
      }
    />
  );
}
