import type { ComponentType, ReactNode } from "react";
import { later } from "../../components/later";
import { useSyncState } from "../../workspace/hooks";

type Parts = typeof import("./ui/loadedParts");

/** A part of Home that waits until every record has been read, so that the rest can be tapped at once. */
export function afterLoading<Props extends object>(
  pick: (parts: Parts) => ComponentType<Props>,
  Waiting: ComponentType = () => null,
): ComponentType<Props> {
  const Part = later(
    async () => pick(await import("./ui/loadedParts")),
    () => <Waiting />,
  );
  return function AfterLoading(props: Props): ReactNode {
    return useSyncState((state) => state.loaded) ? (
      <Part {...props} />
    ) : (
      <Waiting />
    );
  };
}
