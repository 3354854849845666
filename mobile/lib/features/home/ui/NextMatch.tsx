import { nextMatch } from "@toolbox/rules/schedule";
import type { ReactNode } from "react";
import { ListRow } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { useNow } from "../../../components/useNow";
import { useCompetition, useMatches } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { AskForTeam } from "../../profile";
import { NextMatchCard, useSchedule } from "../../schedule";
import type { Opening } from "../tools";
import { OurChance } from "./OurFigures";

/** Our next match or, without one, the step that would bring it. */
export function NextMatch({
  tall,
  onOpen,
}: Opening & { tall: boolean }): ReactNode {
  const now = useNow(5000);
  const match = nextMatch(useSchedule(), now);
  const competition = useCompetition();
  const hasLineup = useMatches(competition?.id).some(
    ({ red }) => red.length > 0,
  );
  const { teamNumber } = useWorkspace().workspace;
  if (match) {
    const { listed, alliance } = match;
    return (
      <NextMatchCard
        match={match}
        now={now}
        tall={tall}
        aside={
          listed && (
            <OurChance
              key={listed.competitionId}
              match={listed}
              alliance={alliance}
            />
          )
        }
        onOpen={() => onOpen(listed ? `matches/${listed.id}` : "schedule")}
      />
    );
  }
  if (!teamNumber) return <AskForTeam why="to see your own matches" />;
  const needsLineup = competition && !hasLineup;
  return (
    <ListRow
      left={<Icon name="flag" />}
      title="No matches coming up"
      detail={
        hasLineup
          ? undefined
          : `Add ${needsLineup ? "the line-up" : "yours"} to get a countdown.`
      }
      onPress={() => onOpen(needsLineup ? "matches" : "schedule")}
    />
  );
}
