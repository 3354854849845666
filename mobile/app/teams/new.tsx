import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { TeamForm } from "../../lib/features/teams";

export default function NewTeamRoute(): ReactNode {
  return (
    <Screen
      title="Add team"
      pane={
        <TeamForm
          onSaved={goBack}
          onAddQuestion={() => router.push("/questions/new")}
          onFound={(team) => router.replace(`/teams/${team}`)}
        />
      }
    />
  );
}
