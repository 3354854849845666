import {
  alliancesInLineup,
  clearSelectionEdits,
} from "@toolbox/rules/playoffs";
import type { Competition } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { showToast } from "../../../components/Toast";
import { Touchable } from "../../../components/Touchable";
import { useWorkspace } from "../../../workspace/hooks";
import { ViewingNotice } from "../../competition";
import type { Figures } from "../../figures";
import { MatchCard, type MatchLinks } from "../../matches";

type Props = {
  figures: Figures;
  competition: Competition;
  links: MatchLinks;
  onBoard(): void;
};

/** Playoffs before there are alliances, with any of their matches that were typed or pasted. */
export function NoAlliances({
  figures,
  competition,
  links,
  onBoard,
}: Props): ReactNode {
  const { engine } = useWorkspace();
  const listed = figures.matches.filter(({ level }) => level === "playoff");
  const found = alliancesInLineup(
    listed,
    figures.standings.map(({ team }) => team),
  );

  async function takeFound(): Promise<void> {
    const { competitions } = engine.store.getState().records;
    const edits = clearSelectionEdits(competitions, competition, found);
    showToast("Alliances saved", await engine.saveBatch(edits));
  }

  return (
    <Pane>
      <ViewingNotice />
      <Empty
        icon="trophy"
        title="No alliances yet"
        hint="The bracket fills by itself once they are chosen."
      >
        {found && (
          <Button
            variant="accent"
            label="Take them from these matches"
            onPress={takeFound}
          />
        )}
        <Button
          variant={found ? "plain" : "accent"}
          label="Open the selection board"
          onPress={onBoard}
        />
      </Empty>
      {listed.map((match) => (
        <Touchable key={match.id} onPress={() => links.match(match.id)}>
          <MatchCard match={match} />
        </Touchable>
      ))}
    </Pane>
  );
}
