import type { ReactNode } from "react";
import { Pane } from "../../../components/Pane";
import { InstallCard } from "../../install";
import { ScoutButton } from "../../matchScouting";
import { NextMatchCard } from "../../schedule";
import type { Opening } from "../places";
import { HomeHeader } from "./HomeHeader";
import { OfflineNote } from "./OfflineNote";
import { ToolGrid } from "./ToolGrid";

export function Home({ onOpen }: Opening): ReactNode {
  return (
    <Pane width="main" footer={<ScoutButton onOpen={() => onOpen("scout")} />}>
      <HomeHeader onOpen={onOpen} />
      <InstallCard onHandOver={() => onOpen("handover")} />
      <NextMatchCard onOpen={() => onOpen("schedule")} />
      <ToolGrid onOpen={onOpen} />
      <OfflineNote />
    </Pane>
  );
}
