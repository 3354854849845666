import { nextMatch } from "@toolbox/rules/schedule";
import type { ReactNode } from "react";
import { ListRow } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { useNow } from "../../../components/useNow";
import { useCompetition, useMatches } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { usePracticeSummary } from "../../practice";
import { AskForTeam } from "../../profile";
import { NextMatchCard, useSchedule } from "../../schedule";
import type { Opening } from "../tools";
import { useToday } from "../useToday";
import { OurChance } from "./OurFigures";

function NoMatch({ onOpen }: Opening): ReactNode {
  const { atCompetition } = useToday();
  const practice = usePracticeSummary();
  const hasLineup = useMatches(useCompetition()?.id).some(
    ({ red }) => red.length > 0,
  );
  const { teamNumber } = useWorkspace().workspace;
  if (practice && !atCompetition)
    return (
      <ListRow
        left={<Icon name="leaderboard" />}
        title="Our progress"
        detail={practice}
        onPress={() => onOpen("practice/progress")}
      />
    );
  if (!teamNumber) return <AskForTeam why="to see your own matches" />;
  const needsLineup = atCompetition && !hasLineup;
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

/** Our next match or, without one, the last practice night or the step that would bring a match. */
export function NextMatch({
  tall,
  onOpen,
}: Opening & { tall: boolean }): ReactNode {
  const now = useNow(5000);
  const match = nextMatch(useSchedule(), now);
  if (!match) return <NoMatch onOpen={onOpen} />;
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
