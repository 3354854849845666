import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "./components/Screen";
import { useBreakpoint } from "./components/useBreakpoint";
import {
  Board,
  PickList,
  PickListMenu,
  usePickList,
} from "./features/alliance";
import { NoCompetition } from "./features/lineup";
import { matchLinks } from "./matchLinks";

const openPlayoffs = (): void => router.push("/playoffs");
const compare = (teams: number[]): void =>
  router.push(`/alliance/compare?teams=${teams.join("-")}`);

/** What the pick list's route and the board's share. A wide screen shows both panes at either. */
export function AllianceScreen({
  part,
}: {
  part: "list" | "board";
}): ReactNode {
  const { wide } = useBreakpoint();
  const list = usePickList();
  const { competition } = list.figures.contents;
  const board = competition ? (
    <Board
      key={competition.id}
      list={list}
      competition={competition}
      onOrder={() => router.push("/standings/posted")}
      onPlayoffs={openPlayoffs}
    />
  ) : (
    <NoCompetition onChoose={() => router.push("/competition")} />
  );
  if (part === "board" && !wide)
    return <Screen title="Alliance selection" pane={board} />;
  return (
    <Screen
      title={wide ? "Alliance selection" : "Pick list"}
      right={
        <PickListMenu
          list={list}
          onCompare={() => compare([])}
          onPlayoffs={openPlayoffs}
        />
      }
      pane={
        <PickList
          key={competition?.id}
          list={list}
          links={matchLinks}
          onAddTeam={() => router.push("/teams/new")}
          onCompare={compare}
          onPlayoffs={openPlayoffs}
          onBoard={wide ? undefined : () => router.push("/alliance/board")}
        />
      }
      beside={board}
    />
  );
}
