import { counted } from "@toolbox/rules/text";
import { useSession } from "../../workspace/session";
import { useUnsent } from "../../workspace/useUnsent";

/** A sentence for a question, about the changes that wait in one workspace or in all. Empty if none do. */
export function useUnsentWarning(where: "here" | "anywhere"): string {
  const open = useSession((state) =>
    state.open?.linked ? state.open : undefined,
  );
  // The open workspace's own count includes changes that a full phone couldn't store.
  const here = open?.engine.store.getState().queue.length ?? 0;
  const elsewhere = useUnsent().filter(
    (id) => id !== open?.workspace.id,
  ).length;
  const count = where === "here" ? here : here + elsewhere;
  return count > 0
    ? `${counted(count, "change has", "changes have")} not been sent.`
    : "";
}
