import { matchLabel } from "@toolbox/rules/records";
import { expectedStart, nextMatch } from "@toolbox/rules/schedule";
import { allianceNames } from "@toolbox/rules/scoring";
import type { ReactNode } from "react";
import { Badge, ListRow } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { useNow } from "../../../components/useNow";
import { useRecords } from "../../../workspace/hooks";
import { countdown, timesOf } from "../words";

export function NextMatchCard({ onOpen }: { onOpen(): void }): ReactNode {
  const now = useNow(1000);
  const match = nextMatch(useRecords("scheduled-matches"), now);
  return match ? (
    <ListRow
      left={
        <Badge
          label={allianceNames[match.alliance]}
          alliance={match.alliance}
        />
      }
      title={`Next: ${matchLabel(match)} in ${countdown(expectedStart(match) - now)}`}
      detail={timesOf(match, now).join("\n")}
      onPress={onOpen}
    />
  ) : (
    <ListRow
      left={<Icon name="flag" />}
      title="No matches coming up"
      detail="Add yours to get a countdown."
      onPress={onOpen}
    />
  );
}
