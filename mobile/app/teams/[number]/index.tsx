import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../../lib/components/Screen";
import { readTeamNumber } from "../../../lib/features/teams";
import { TeamPane } from "../../../lib/TeamPane";

export default function TeamRoute(): ReactNode {
  const team = readTeamNumber(
    useLocalSearchParams<{ number: string }>().number,
  );
  if (!team) return <NotFound what="team" />;
  return <Screen title={`Team ${team}`} pane={<TeamPane team={team} />} />;
}
