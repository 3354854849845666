import {
  competitionsOf,
  contentsOf,
  currentCompetition,
  earlierCompetitions,
  findCompetition,
  matchesAt,
  recordsAt,
  type Contents,
  type Scope,
} from "@toolbox/rules/competition";
import type { Competition, MatchRecord } from "@toolbox/rules/records";
import { useState } from "react";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";
import { useShallow } from "zustand/react/shallow";
import type { PersistedStore } from "../storage/persistedStore";
import type { EngineState } from "../sync/types";
import { localStore, useSyncState, useWorkspace } from "./hooks";
import { sameItems } from "./sameItems";
import type { Session } from "./session";

/** The competition that the team is at, if one was chosen. New work goes there. */
export function useCompetition(): Competition | undefined {
  const { seasonId } = useWorkspace().workspace;
  return useSyncState(({ records }) =>
    currentCompetition(records.competitions, seasonId),
  );
}

/** The competition that a record's `competitionId` stands for, with merges followed. */
export function useCompetitionOf(
  id: string | undefined,
): Competition | undefined {
  return useSyncState(({ records }) =>
    findCompetition(records.competitions, id),
  );
}

/** The season's competitions, oldest first. */
export function useCompetitions(): Competition[] {
  const { seasonId } = useWorkspace().workspace;
  return useSyncState(({ records }) =>
    competitionsOf(records.competitions, seasonId),
  );
}

/** `since` is the team's choice at the time. Once the team makes another, this phone follows it. */
type View = { id?: string; since?: string };

function viewStore(session: Session): PersistedStore<View> {
  return localStore<View>(session, "viewed-competition", {});
}

/** Shows a competition on this phone only. With none, it goes back to the one that the team is at. */
export function lookAt(session: Session, id: string | undefined): void {
  const { competitions } = session.engine.store.getState().records;
  const current = currentCompetition(competitions, session.workspace.seasonId);
  void viewStore(session).update({ id, since: current?.chosenAt });
}

/** The competition that this phone looks at. Lists and figures show it. */
export function useViewedCompetition(): Competition | undefined {
  const session = useWorkspace();
  const current = useCompetition();
  const viewed = useCompetitionOf(
    useStore(viewStore(session), ({ id, since }) =>
      since === current?.chosenAt ? id : undefined,
    ),
  );
  return viewed?.seasonId === session.workspace.seasonId ? viewed : current;
}

/** The competition in view when a screen opened. Work begun there ends there, wherever the team goes meanwhile. */
export function useOpenedCompetition(): {
  loaded: boolean;
  competition: Competition | undefined;
} {
  const loaded = useStore(viewStore(useWorkspace()), (view) => view.loaded);
  const viewed = useViewedCompetition();
  const [opened, setOpened] = useState<Competition>();
  if (loaded && viewed && !opened) setOpened(viewed);
  return { loaded, competition: useCompetitionOf(opened?.id) ?? opened };
}

type Records = EngineState["records"];
type Latest = Map<string, { records: Records; contents: Contents }>;
const latestByEngine = new WeakMap<Session["engine"], Latest>();

const placed = ["matches", "match-scouts", "score-sheets", "picks"] as const;

/** Most saves touch one competition, and this finds the others unchanged at little cost. */
function holdTheSame(a: Records, b: Records, scope: Scope): boolean {
  return (
    a.competitions === b.competitions &&
    a["team-scouts"] === b["team-scouts"] &&
    placed.every(
      (name) =>
        a[name] === b[name] ||
        sameItems(recordsAt(a, name, scope), recordsAt(b, name, scope)),
    )
  );
}

function withUnchangedParts(contents: Contents, last?: Contents): Contents {
  if (!last) return contents;
  const parts = Object.entries(contents).map(([name, part]) => {
    const before = last[name as keyof Contents];
    const isSame =
      Array.isArray(before) && Array.isArray(part) && sameItems(before, part);
    return [name, isSame ? before : part];
  });
  const joined = Object.fromEntries(parts) as Contents;
  return shallow(joined, last) ? last : joined;
}

/** Every screen shares one result. It, and each list in it, keeps its identity until its records change. */
export function sharedContents(
  { engine, workspace: { seasonId } }: Session,
  records: Records,
  competitionId: string | undefined,
): Contents {
  const latest: Latest = latestByEngine.get(engine) ?? new Map();
  latestByEngine.set(engine, latest);
  const key = `${seasonId}/${competitionId}`;
  const last = latest.get(key);
  if (last?.records === records) return last.contents;
  const scope = { seasonId, competitionId };
  const contents =
    last && holdTheSame(last.records, records, scope)
      ? last.contents
      : withUnchangedParts(contentsOf(records, scope), last?.contents);
  latest.set(key, { records, contents });
  return contents;
}

/** What one competition holds or, with none, what belongs to no competition. */
export function useContentsOf(competitionId: string | undefined): Contents {
  const session = useWorkspace();
  return useSyncState(({ records }) =>
    sharedContents(session, records, competitionId),
  );
}

/** What the competition that this phone looks at holds. */
export function useContents(): Contents {
  return useContentsOf(useViewedCompetition()?.id);
}

/** What each of the season's competitions before this one holds, oldest first. `choose` can take fewer. */
export function earlierContents(
  session: Session,
  records: Records,
  competition: Competition | undefined,
  choose = earlierCompetitions,
): Contents[] {
  return (competition ? choose(records.competitions, competition) : []).map(
    ({ id }) => sharedContents(session, records, id),
  );
}

export function useEarlierContents(
  competition: Competition | undefined,
): Contents[] {
  const session = useWorkspace();
  return useSyncState(
    useShallow(({ records }) => earlierContents(session, records, competition)),
  );
}

/** A competition's matches in playing order. It reads no entry, so it is ready at launch. */
export function useMatches(competitionId: string | undefined): MatchRecord[] {
  const { seasonId } = useWorkspace().workspace;
  return useSyncState(({ records }) =>
    matchesAt(records, { seasonId, competitionId }),
  );
}
