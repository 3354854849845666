import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Empty } from "../../lib/components/Card";
import { Screen } from "../../lib/components/Screen";
import { useBreakpoint } from "../../lib/components/useBreakpoint";
import { TeamList, TeamsMenu } from "../../lib/features/teams";
import { matchLinks } from "../../lib/matchLinks";
import { TeamPane } from "../../lib/TeamPane";
import { useContents } from "../../lib/workspace/competition";

const addList = (): void => router.push("/teams/paste");

export default function TeamsRoute(): ReactNode {
  const { wide } = useBreakpoint();
  const hasTeams = useContents().teams.length > 0;
  const [chosen, setChosen] = useState<number>();
  return (
    <Screen
      title="Teams"
      right={
        <TeamsMenu
          onAddList={addList}
          onQuestions={() => router.push("/questions")}
        />
      }
      pane={
        <TeamList
          selected={wide ? chosen : undefined}
          onOpen={wide ? setChosen : matchLinks.team}
          onAdd={() => router.push("/teams/new")}
          onAddList={addList}
        />
      }
      beside={
        chosen ? (
          <TeamPane team={chosen} numbered />
        ) : (
          hasTeams && <Empty icon="groups" title="Choose a team" />
        )
      }
    />
  );
}
