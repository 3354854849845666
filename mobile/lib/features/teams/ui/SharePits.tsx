import type { Contents } from "@toolbox/rules/competition";
import { scoutOfPit, sharePits } from "@toolbox/rules/pits";
import type { Competition, PitShare } from "@toolbox/rules/records";
import { crewOf, isSameName } from "@toolbox/rules/rota";
import { counted } from "@toolbox/rules/text";
import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { CheckRow } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { useWorkspace } from "../../../workspace/hooks";
import { useMemberNames } from "../../../workspace/useMemberName";
import { useKnownTeams } from "../usePits";

type Props = {
  contents: Contents;
  competition: Competition;
  onClose(): void;
};

function stretchText(teams: number[]): string {
  return teams.length > 1
    ? `${teams.length} pits, ${teams[0]} to ${teams.at(-1)}`
    : [counted(teams.length, "pit"), ...teams].join(", ");
}

/** Shares out the pits that are still to visit among the people who are ticked. At first that is the crew, less its drive team. */
export function SharePits({
  contents,
  competition,
  onClose,
}: Props): ReactNode {
  const { engine, user } = useWorkspace();
  const knownOf = useKnownTeams(contents);
  const members = useMemberNames();
  const crew = crewOf(competition);
  const before = competition.pitShares ?? [];
  const [ticks, setTicks] = useState(
    new Map(
      before.length > 0
        ? before.map(({ scout }) => [scout, true])
        : crew.map(({ name, drives }) => [name, !drives]),
    ),
  );
  const [typed, setTyped] = useState("");
  const name = typed.trim();
  const people = [
    ...crew.map((member) => member.name),
    ...members,
    user.displayName,
    ...ticks.keys(),
  ].filter(
    (person, at, all) =>
      person && all.findIndex((other) => isSameName(other, person)) === at,
  );
  const isTicked = (person: string): boolean =>
    ticks.get(person) ??
    [...ticks].some(([other, on]) => on && isSameName(other, person));
  const tick = (person: string, on: boolean): void =>
    setTicks((now) => new Map(now).set(person, on));
  const typedPerson = people.find((one) => isSameName(one, name)) ?? name;
  // A name that is still in the box counts too.
  const scouts = [...new Set([...people.filter(isTicked), typedPerson])].filter(
    Boolean,
  );
  const left = contents.teams.filter((team) => !knownOf(team).visited);
  const shares = sharePits(left, scouts);

  function addTyped(): void {
    if (typedPerson) tick(typedPerson, true);
    setTyped("");
  }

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
      dismiss="Close"
      actions={
        <>
          {shares.length > 0 || before.length === 0 ? (
            <Button
              disabled={shares.length === 0}
              variant="accent"
              label={`Split ${counted(left.length, "pit")}`}
              onPress={() =>
                save(shares, `Split among ${counted(shares.length, "scout")}`)
              }
            />
          ) : (
            <Button
              label="End the split"
              onPress={() => save([], "The split has ended")}
            />
          )}
        </>
      }
    >
      {left.length === 0 ? (
        <Txt>Every pit has been visited.</Txt>
      ) : (
        <>
          <Txt>Who goes? Each finds their pits under Mine.</Txt>
          {people.map((person) => (
            <CheckRow
              key={person}
              label={person}
              detail={stretchText(
                left.filter((team) => scoutOfPit(shares, team) === person),
              )}
              checked={isTicked(person)}
              onChange={(on) => tick(person, on)}
            />
          ))}
          <Row>
            <Field
              label="Another name"
              hideLabel
              placeholder="Another name"
              autoCapitalize="words"
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={addTyped}
              style={{ flex: 1 }}
            />
            <Button label="Add" disabled={!name} onPress={addTyped} />
          </Row>
        </>
      )}
    </Dialog>
  );
}
