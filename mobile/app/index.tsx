import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { HomeHeader, ToolGrid } from "../lib/features/home";
import { ScoutButton } from "../lib/features/matchScouting";
import { NextMatchCard } from "../lib/features/schedule";

export default function Home(): ReactNode {
  return (
    <Screen
      width="main"
      footer={<ScoutButton onOpen={() => router.push("/scout")} />}
    >
      <HomeHeader />
      <NextMatchCard />
      <ToolGrid />
    </Screen>
  );
}
