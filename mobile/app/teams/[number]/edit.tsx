import { teamScoutId } from "@toolbox/rules/records";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../../lib/components/Screen";
import { goBack } from "../../../lib/device/goBack";
import { DeleteButton } from "../../../lib/editing/buttons";
import { readTeamNumber, TeamForm } from "../../../lib/features/teams";
import { useWorkspace } from "../../../lib/workspace/hooks";

export default function EditTeamRoute(): ReactNode {
  const team = readTeamNumber(
    useLocalSearchParams<{ number: string }>().number,
  );
  const { workspace } = useWorkspace();
  if (!team) return <NotFound what="team" />;
  const leaveFor = (number: number): void =>
    number === team ? goBack() : router.dismissTo(`/teams/${number}`);
  return (
    <Screen
      title={`Team ${team}`}
      right={
        <DeleteButton
          name="team-scouts"
          id={teamScoutId(workspace.id, team)}
          label="Delete pit record"
          onDeleted={goBack}
        />
      }
      pane={
        <TeamForm
          key={team}
          teamNumber={team}
          onSaved={leaveFor}
          onFound={leaveFor}
          onAddQuestion={() => router.push("/questions/new")}
        />
      }
    />
  );
}
