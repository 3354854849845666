import { router } from "expo-router";
import type { ReactNode } from "react";
import { PickRemarks } from "./features/alliance";
import { TeamPage } from "./features/teams";
import { matchLinks } from "./matchLinks";

/** A team's page with its links, on its own route or beside the list. */
export function TeamPane({
  team,
  numbered,
}: {
  team: number;
  numbered?: boolean;
}): ReactNode {
  return (
    <TeamPage
      key={team}
      team={team}
      numbered={numbered}
      remarks={<PickRemarks team={team} />}
      links={matchLinks}
      onEdit={() => router.push(`/teams/${team}/edit`)}
      onCompare={() => router.push(`/alliance/compare?teams=${team}`)}
    />
  );
}
