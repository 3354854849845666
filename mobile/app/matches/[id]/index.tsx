import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../../lib/components/Screen";
import { goBack } from "../../../lib/device/goBack";
import {
  Briefing,
  briefingTitle,
  MatchActions,
  useMatch,
} from "../../../lib/features/matches";
import { matchLinks } from "../../../lib/matchLinks";

export default function BriefingRoute(): ReactNode {
  const open = useMatch(useLocalSearchParams<{ id: string }>().id);
  if (!open) return <NotFound what="match" />;
  return (
    <Screen
      title={briefingTitle(open)}
      right={<MatchActions open={open} links={matchLinks} onDeleted={goBack} />}
      pane={<Briefing open={open} links={matchLinks} />}
    />
  );
}
