import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound } from "../../../lib/components/Screen";
import { readTeamNumber, TeamDetail } from "../../../lib/features/teams";

export default function TeamDetailRoute(): ReactNode {
  const { number } = useLocalSearchParams<{ number: string }>();
  const team = readTeamNumber(number).data;
  return team ? (
    <TeamDetail key={team} teamNumber={team} />
  ) : (
    <NotFound what="team" />
  );
}
