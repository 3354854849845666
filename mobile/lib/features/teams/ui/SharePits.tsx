import type { Contents } from "@toolbox/rules/competition";
import { scoutOfPit, sharePits } from "@toolbox/rules/pits";
import type { Competition, PitShare } from "@toolbox/rules/records";
import { crewOf, isSameName } from "@toolbox/rules/rota";
import { counted } from "@toolbox/rules/text";
import { use, useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { CheckRow } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { RowsCard } from "../../../components/RowsCard";
import { InFront } from "../../../components/screenContext";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { useWorkspace } from "../../../workspace/hooks";
import { useKnownTeams } from "../usePits";

type Props = {
  contents: Contents;
  competition: Competition;
  onCrew(): void;
  onClose(): void;
};

function stretchText(teams: number[]): string {
  return teams.length > 1
    ? `${teams.length} pits, ${teams[0]} to ${teams.at(-1)}`
    : [counted(teams.length, "pit"), ...teams].join(", ");
}

/** Shares out the pits that are still to visit among those of the crew who are ticked. */
export function SharePits({
  contents,
  competition,
  onCrew,
  onClose,
}: Props): ReactNode {
  const { engine } = useWorkspace();
  const knownOf = useKnownTeams(contents);
  const [ticks, setTicks] = useState(new Map<string, boolean>());
  // It waits while the crew is listed on another screen, and is there on the way back.
  if (!use(InFront)) return null;

  const before = competition.pitShares ?? [];
  const crew = crewOf(competition);
  const scouts = crew
    .filter(
      ({ name, drives }) =>
        ticks.get(name) ??
        (before.length > 0
          ? before.some(({ scout }) => isSameName(scout, name))
          : !drives),
    )
    .map(({ name }) => name);
  const left = contents.teams.filter((team) => !knownOf(team).visited);
  const shares = sharePits(left, scouts);

  async function save(pitShares: PitShare[], message: string): Promise<void> {
    const undo = await engine.saveBatch([
      { name: "competitions", id: competition.id, change: { pitShares } },
    ]);
    showToast(message, undo);
    onClose();
  }

  return (
    <Dialog
      title="Split among scouts"
      onClose={onClose}
      actions={
        <>
          {shares.length > 0 && (
            <Button
              variant="accent"
              label={`Split ${counted(left.length, "pit")}`}
              onPress={() =>
                save(shares, `Split among ${counted(shares.length, "scout")}`)
              }
            />
          )}
          {shares.length === 0 && before.length > 0 && (
            <Button
              label="End the split"
              onPress={() => save([], "The split has ended")}
            />
          )}
          <Button variant="plain" label="Close" onPress={onClose} />
        </>
      }
    >
      <Txt>
        {left.length === 0
          ? "Every pit has been visited."
          : crew.length === 0
            ? "First list the people who are here."
            : "Tick who goes. Each finds their pits under Mine."}
      </Txt>
      {left.length > 0 && crew.length > 0 && (
        <RowsCard>
          {crew.map(({ name }) => (
            <CheckRow
              key={name}
              label={name}
              detail={stretchText(
                left.filter((team) => scoutOfPit(shares, team) === name),
              )}
              checked={scouts.includes(name)}
              onChange={(on) => setTicks((now) => new Map(now).set(name, on))}
            />
          ))}
        </RowsCard>
      )}
      {left.length > 0 && (
        <Button icon="groups" label="Who is here" onPress={onCrew} />
      )}
    </Dialog>
  );
}
