import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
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
  const [leaving, setLeaving] = useState(false);
  if (!open) return leaving ? null : <NotFound what="match" />;
  function leave(): void {
    setLeaving(true);
    goBack();
  }
  return (
    <Screen
      title={briefingTitle(open)}
      right={<MatchActions open={open} links={matchLinks} onDeleted={leave} />}
      pane={<Briefing open={open} links={matchLinks} />}
    />
  );
}
