import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { useState, type ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { goBack } from "../lib/device/goBack";
import {
  DiscardMatchButton,
  Live,
  Review,
  SetUp,
  SetUpFromLink,
  useLinkDroppedOnLeaving,
  useScoutingStep,
} from "../lib/features/matchScouting";
import { matchLinks } from "../lib/matchLinks";

const title = "Match scouting";

export default function ScoutRoute(): ReactNode {
  const { match, team } = useLocalSearchParams<{
    match?: string;
    team?: string;
  }>();
  useLinkDroppedOnLeaving(match !== undefined, useNavigation());
  const step = useScoutingStep();
  const [opensOnReview, setOpensOnReview] = useState(step === "review");
  if (opensOnReview && step !== "review") setOpensOnReview(false);
  if (step === "saved") return null;

  if (match)
    return (
      <Screen
        title={title}
        pane={
          <SetUpFromLink
            matchId={match}
            team={team}
            // A reload must not put the link back over what the scout has changed since.
            onDone={() =>
              router.setParams({ match: undefined, team: undefined })
            }
          />
        }
      />
    );
  if (step === "setup")
    return (
      <Screen
        title={title}
        pane={
          <SetUp
            onChooseCompetition={() => router.push("/competition")}
            onEnterResult={matchLinks.result}
          />
        }
      />
    );
  if (step === "live") return <Screen pane={<Live onLeave={goBack} />} />;
  return (
    <Screen
      title="Review"
      right={<DiscardMatchButton />}
      pane={
        <Review
          continued={!opensOnReview}
          onSaved={(id) => router.replace(`/entries/${id}`)}
        />
      }
    />
  );
}
