import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { Empty } from "../../components/Card";
import { Screen } from "../../components/Screen";

export function NoCompetition(): ReactNode {
  return (
    <Screen title="Line-up">
      <Empty
        icon="trophy"
        title="Which competition?"
        hint="A line-up belongs to a competition."
      >
        <Button
          variant="accent"
          label="Choose a competition"
          onPress={() => router.push("/competition")}
        />
      </Empty>
    </Screen>
  );
}
