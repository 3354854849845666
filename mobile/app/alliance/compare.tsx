import { parseWholeNumber } from "@toolbox/rules/typed";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { Comparison, usePickList } from "../../lib/features/alliance";
import { matchLinks } from "../../lib/matchLinks";

export default function CompareRoute(): ReactNode {
  const { teams = "" } = useLocalSearchParams<{ teams?: string }>();
  return (
    <Screen
      title="Compare"
      pane={
        <Comparison
          list={usePickList()}
          teams={String(teams).split(/[-,]/).map(parseWholeNumber)}
          links={matchLinks}
          onAddTeam={() => router.push("/teams/new")}
          onChange={(chosen) => router.setParams({ teams: chosen.join("-") })}
        />
      }
    />
  );
}
