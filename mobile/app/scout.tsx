import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { goBack } from "../lib/device/goBack";
import {
  DiscardMatchButton,
  Live,
  Review,
  SetUp,
  useScoutingStep,
} from "../lib/features/matchScouting";

export default function ScoutRoute(): ReactNode {
  const step = useScoutingStep();
  const [firstStep] = useState(step);
  if (step === "setup")
    return (
      <Screen
        title="Match scouting"
        pane={<SetUp onChooseCompetition={() => router.push("/competition")} />}
      />
    );
  if (step === "live") return <Screen pane={<Live onLeave={goBack} />} />;
  return (
    <Screen
      title="Review"
      right={<DiscardMatchButton />}
      pane={
        <Review
          continued={firstStep !== "review"}
          onSaved={(id) => router.replace(`/entries/${id}`)}
        />
      }
    />
  );
}
