import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { HomeHeader } from "../lib/home/ui/HomeHeader";
import { ToolGrid } from "../lib/home/ui/ToolGrid";
import { ScoutButton } from "../lib/matchScouting/ui/ScoutButton";
import { NextMatchCard } from "../lib/schedule/ui/NextMatchCard";

export default function Home(): ReactNode {
  return (
    <Screen width="main" footer={<ScoutButton />}>
      <HomeHeader />
      <NextMatchCard />
      <ToolGrid />
    </Screen>
  );
}
