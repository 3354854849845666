import { openReplica } from "./replica/open";
import type { EngineState, Position, ReplicaDeps } from "./types";

export type ReplicaContents = Pick<EngineState, "unreadable"> & {
  position: Position;
  /** What the user sees. */
  shown: EngineState["records"];
  /** That, and the team's records if they are hidden. */
  all: EngineState["records"];
};

/** Reads a stored replica, and changes nothing in it. */
export async function readReplica(deps: ReplicaDeps): Promise<ReplicaContents> {
  const { replica, load, close } = await openReplica(deps);
  await load().finally(close);
  const { position } = replica;
  const { records: shown, unreadable } = replica.store.getState();
  replica.moveTo({ ...position, ended: undefined });
  replica.publish();
  return { position, unreadable, shown, all: replica.store.getState().records };
}
