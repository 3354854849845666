import {
  currentCompetition,
  type Competition,
  type Match,
} from "@toolbox/rules/records";
import { useRecord, useRecords, useWorkspace } from "./hooks";

/** The competition that the workspace is at, if one was chosen. */
export function useCompetition(): Competition | undefined {
  return currentCompetition(
    useRecords("competitions"),
    useWorkspace().workspace.seasonId,
  );
}

const none: Match[] = [];

export function useMatches(competitionId: string | undefined): Match[] {
  return useRecord("competitions", competitionId)?.lineup ?? none;
}
