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
import { useRecord } from "../../../lib/workspace/hooks";
import { AfterReading } from "../../../lib/workspace/RouteGate";

function BriefingScreen({ id }: { id: string }): ReactNode {
  const open = useMatch(id);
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

export default function BriefingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AfterReading competitionId={useRecord("matches", id)?.competitionId}>
      <BriefingScreen id={id} />
    </AfterReading>
  );
}
