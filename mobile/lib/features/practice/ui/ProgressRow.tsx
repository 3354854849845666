import type { ReactNode } from "react";
import { colors } from "../../../colors";
import { ListRow } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { usePracticeSummary } from "../usePracticeSummary";
import { useRuns } from "../useRuns";

/** The way to Progress, once there is a practice sheet. */
export function ProgressRow({ onOpen }: { onOpen(): void }): ReactNode {
  const summary = usePracticeSummary();
  if (useRuns().sideUnknown.length === 0 && !summary) return null;
  return (
    <ListRow
      left={<Icon name="leaderboard" color={colors.accent.rest} />}
      title="Practice progress"
      detail={summary}
      onPress={onOpen}
    />
  );
}
