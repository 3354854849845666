import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../lib/components/Button";
import { Empty } from "../lib/components/Card";
import { Screen } from "../lib/components/Screen";

export default function UnknownRoute(): ReactNode {
  return (
    <Screen title="Not found">
      <Empty
        icon="search"
        title="No page has this address"
        hint="Every tool is on Home."
      >
        <Button
          variant="accent"
          label="Go to Home"
          onPress={() => router.replace("/")}
        />
      </Empty>
    </Screen>
  );
}
