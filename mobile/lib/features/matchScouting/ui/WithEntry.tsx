import type { MatchScout } from "@toolbox/rules/records";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { NotFound } from "../../../components/Screen";
import { useRecord } from "../../../workspace/hooks";

export type EntryProps = { entry: MatchScout };

/** Shows `screen` for the entry that the route names. */
export function WithEntry({
  screen: Shown,
}: {
  screen: ComponentType<EntryProps>;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useRecord("match-scouts", id);
  return entry ? <Shown key={id} entry={entry} /> : <NotFound what="entry" />;
}
