import { labelOf, type StrategyPlan } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty, ListRow } from "../../../components/Card";
import { ListPane } from "../../../components/Pane";
import { useNow } from "../../../components/useNow";
import { dayAndTime } from "../../../device/timeText";
import { NEW } from "../../../editing/types";
import { useEditedList, useUnsavedIds } from "../../../editing/useDraft";
import { useCompetitionOf } from "../../../workspace/competition";
import { NEW_FOR_MATCH } from "../planDraft";
import { usePlannedMatch } from "../usePlanOf";
import { PlanThumbnail } from "./PlanThumbnail";

/** "Q12 at Belding". */
function useMatchName(id: string | undefined): string | undefined {
  const match = usePlannedMatch(id);
  const competition = useCompetitionOf(match?.competitionId);
  return match && `${labelOf(match)} at ${competition?.name}`;
}

type RowProps = {
  plan: StrategyPlan;
  now: number;
  unsent: boolean;
  warning?: string;
  onPress(): void;
};

function PlanRow({ plan, now, ...row }: RowProps): ReactNode {
  const saved = `Saved ${dayAndTime(Date.parse(plan.updatedAt), now)}`;
  return (
    <ListRow
      {...row}
      left={<PlanThumbnail plan={plan} size={72} />}
      title={plan.name}
      detail={[useMatchName(plan.matchId), saved].filter(Boolean).join("\n")}
    />
  );
}

function UnsavedRow({
  matchId,
  onPress,
}: {
  matchId: string;
  onPress(): void;
}): ReactNode {
  return (
    <ListRow
      title="New plan"
      detail={useMatchName(matchId)}
      warning="Not saved yet"
      onPress={onPress}
    />
  );
}

type Props = { onOpen(id: string): void; onNewFor(matchId: string): void };

export function PlanList({ onOpen, onNewFor }: Props): ReactNode {
  const { records, hasUnsavedNew, marksOf } = useEditedList("plans");
  const plans = [...records].sort(
    (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  const begunFor = useUnsavedIds("plans").flatMap((id) =>
    id.startsWith(NEW_FOR_MATCH) ? id.slice(NEW_FOR_MATCH.length) : [],
  );
  const now = useNow(60_000);
  return (
    <ListPane
      footer={
        <Button
          variant="accent"
          icon={hasUnsavedNew ? "draw" : "add"}
          label={hasUnsavedNew ? "Continue unsaved plan" : "New plan"}
          onPress={() => onOpen(NEW)}
        />
      }
      list={{
        data: [...begunFor, ...plans],
        initialNumToRender: 7,
        keyExtractor: (item) => (typeof item === "string" ? item : item.id),
        renderItem: ({ item }) =>
          typeof item === "string" ? (
            <UnsavedRow matchId={item} onPress={() => onNewFor(item)} />
          ) : (
            <PlanRow
              plan={item}
              now={now}
              {...marksOf(item.id)}
              onPress={() => onOpen(item.id)}
            />
          ),
        ListEmptyComponent: (
          <Empty
            icon="draw"
            title="No plans yet"
            hint="Sketch routes on the field and save them for your team."
          />
        ),
      }}
    />
  );
}
