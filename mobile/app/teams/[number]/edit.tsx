import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound } from "../../../lib/components/Screen";
import { readTeamNumber, TeamForm } from "../../../lib/features/teams";

export default function TeamFormRoute(): ReactNode {
  const { number } = useLocalSearchParams<{ number: string }>();
  const team = readTeamNumber(number).data;
  return team ? (
    <TeamForm key={team} teamNumber={team} />
  ) : (
    <NotFound what="team" />
  );
}
