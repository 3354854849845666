import { labelOf } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { ListRow } from "../../../components/Card";
import { useUnsavedIds } from "../../../editing/useDraft";
import { useSyncState } from "../../../workspace/hooks";

const parts = ["result", "teams", "times"] as const;

/** Opens the editor of each part of a match. */
export type PartLinks = Record<(typeof parts)[number], (id: string) => void>;

/** A row for each unsaved part of a match that has left the line-up. */
export function DeletedDrafts({
  competitionId,
  editors,
}: {
  competitionId: string | undefined;
  editors: PartLinks;
}): ReactNode {
  const matches = useSyncState(({ records }) => records.matches);
  return useUnsavedIds("matches").map((draftId) => {
    const part = parts.find((one) => draftId.endsWith(`-${one}`));
    if (!part) return null;
    const match = matches.get(draftId.replace(`-${part}`, ""));
    if (!match?.deleted || match.competitionId !== competitionId) return null;
    return (
      <ListRow
        key={draftId}
        title={`${labelOf(match)}’s ${part}`}
        warning="Deleted, but has unsaved changes"
        onPress={() => editors[part](match.id)}
      />
    );
  });
}
