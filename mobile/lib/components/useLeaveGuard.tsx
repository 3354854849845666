import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState, type ReactNode } from "react";
import { useBrowserBack } from "../device/browserBack";
import { askBeforeUnload } from "../device/unload";
import { Confirm } from "./Dialog";
import { goBack } from "./Screen";

type Guard = {
  /** Render this: it is the dialog, while one is needed. */
  question: ReactNode;
  /** Goes back without asking, after a save or a delete. */
  leave(): void;
};

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(dirty: boolean, onDiscard?: () => void): Guard {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(false);
  const [proceed, setProceed] = useState<() => void>();
  usePreventRemove(dirty && !leaving, ({ data }) =>
    setProceed(() => () => navigation.dispatch(data.action)),
  );
  useBrowserBack(dirty && !leaving, goBack);
  useEffect(() => {
    if (leaving) goBack();
  }, [leaving]);
  useEffect(() => (dirty ? askBeforeUnload() : undefined), [dirty]);
  return {
    leave: () => setLeaving(true),
    question: proceed && (
      <Confirm
        title="Discard changes?"
        message="They haven’t been saved."
        action="Discard"
        cancel="Keep editing"
        onConfirm={() => {
          onDiscard?.();
          proceed();
        }}
        onClose={() => setProceed(undefined)}
      />
    ),
  };
}
