import type { Competition } from "@toolbox/rules/records";
import { router } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { Screen } from "../../../components/Screen";
import { useCompetition } from "../../../workspace/competition";

export type CompetitionProps = { competition: Competition };

/** Shows `screen` for the chosen competition, or asks for one. */
export function WithCompetition({
  screen: Chosen,
}: {
  screen: ComponentType<CompetitionProps>;
}): ReactNode {
  const competition = useCompetition();
  if (competition) return <Chosen competition={competition} />;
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
