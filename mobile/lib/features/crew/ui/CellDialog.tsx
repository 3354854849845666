import { stationKey, teamAt, type Station } from "@toolbox/rules/lineup";
import type { Contents } from "@toolbox/rules/competition";
import {
  labelOf,
  type CrewMember,
  type MatchRecord,
} from "@toolbox/rules/records";
import {
  crewOf,
  drivingMatches,
  isSameName,
  stationOfScout,
  withScoutAt,
} from "@toolbox/rules/rota";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { CheckRow } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { RowsCard } from "../../../components/RowsCard";
import { showToast } from "../../../components/Toast";
import { ErrorText } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import { useWorkspace } from "../../../workspace/hooks";
import { rotaEdits } from "../edits";
import type { CrewLinks } from "../links";

type Props = {
  contents: Contents;
  match: MatchRecord;
  station: Station;
  links: CrewLinks;
  onClose(): void;
};

/** Gives one robot of a coming match to another scout. */
export function CellDialog({
  contents,
  match,
  station,
  links,
  onClose,
}: Props): ReactNode {
  const { engine, workspace } = useWorkspace();
  const { run, error } = useAction();
  const [label, team] = [labelOf(match), teamAt(match, station)];
  if (!team) return null;
  const { [stationKey(station)]: scout, ...others } = match.scouts;
  const isDriving = drivingMatches(contents.matches, workspace.teamNumber).has(
    match,
  );

  function detailOf({ name, drives }: CrewMember): string | undefined {
    if (drives && isDriving) return "With the drive team then";
    const other = stationOfScout({ ...match, scouts: others }, name);
    return other && `Has ${teamAt(match, other)} in this match`;
  }
  const choose = (name?: string): void =>
    run(async () => {
      const edits = rotaEdits(contents.matches, [
        [match, withScoutAt(match, station, name)],
      ]);
      if (edits.length > 0)
        showToast(`${label} changed`, await engine.saveBatch(edits));
      onClose();
    });
  const leaveFor = (go: () => void) => (): void => {
    onClose();
    go();
  };

  return (
    <Dialog
      title={`Who watches ${team} in ${label}?`}
      onClose={onClose}
      dismiss="Close"
      actions={
        <Button
          variant="accent"
          label="Scout it now"
          onPress={leaveFor(() => links.scout(match.id, team))}
        />
      }
    >
      <ErrorText>{error}</ErrorText>
      <RowsCard>
        {crewOf(contents.competition).map((member) => (
          <CheckRow
            key={member.name}
            role="radio"
            label={member.name}
            detail={detailOf(member)}
            checked={isSameName(scout, member.name)}
            onChange={() => choose(member.name)}
          />
        ))}
        <CheckRow
          role="radio"
          label="Nobody"
          checked={!scout}
          onChange={() => choose()}
        />
      </RowsCard>
      <Button
        variant="plain"
        label={`Redo the rota from ${label}`}
        onPress={leaveFor(() => links.rota(match.id))}
      />
    </Dialog>
  );
}
