import { findCompetition } from "@toolbox/rules/competition";
import type { Competition } from "@toolbox/rules/records";
import { counted } from "@toolbox/rules/text";
import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { CheckRow } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { ticked } from "../../../editing/ticked";
import { useEarlierContents } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { dayText } from "../../competition";

type Props = { competition: Competition; onClose(): void };

/** Chooses the earlier competitions that count in a league tournament's standings. */
export function LeagueMeets({ competition, onClose }: Props): ReactNode {
  const { engine } = useWorkspace();
  const earlier = useEarlierContents(competition);
  const [chosen, setChosen] = useState(() => {
    const { competitions } = engine.store.getState().records;
    return (competition.leagueMeets ?? []).flatMap(
      (id) => findCompetition(competitions, id)?.id ?? [],
    );
  });
  async function save(): Promise<void> {
    const change = { leagueMeets: chosen };
    const undo = await engine.saveBatch([
      { name: "competitions", id: competition.id, change },
    ]);
    showToast(`Counting ${counted(chosen.length, "league meet")}`, undo);
    onClose();
  }
  return (
    <Dialog
      title="League meets"
      onClose={onClose}
      dismiss="Cancel"
      actions={<Button variant="accent" label="Save" onPress={save} />}
    >
      <Txt>
        A league tournament also counts each team’s ten best matches from its
        league’s meets. Tick those meets.
      </Txt>
      {earlier.map(
        ({ competition: meet, matches }) =>
          meet && (
            <CheckRow
              key={meet.id}
              label={meet.name}
              detail={`${dayText(meet)} · ${counted(matches.filter(({ result }) => result).length, "result")}`}
              checked={chosen.includes(meet.id)}
              onChange={(on) => setChosen(ticked(chosen, meet.id, on))}
            />
          ),
      )}
    </Dialog>
  );
}
