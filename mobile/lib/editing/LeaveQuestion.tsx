import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { use, useEffect, useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { Dialog } from "../components/Dialog";
import { InFront } from "../components/screenContext";
import { Txt } from "../components/Txt";
import { useBrowserBack } from "../device/browserBack";
import { goBack } from "../device/goBack";
import { askBeforeUnload } from "../device/unload";
import { discardWithUndo } from "./discard";
import type { SomeDraft } from "./types";
import { useDraftState } from "./useDraft";

/** Asks before a screen is left with unsaved changes, whichever kind of Back is used. */
export function LeaveQuestion({ draft }: { draft: SomeDraft }): ReactNode {
  const navigation = useNavigation();
  const inFront = use(InFront);
  const asks = useDraftState(draft, (state) => state.unsaved) && inFront;
  const onlyInMemory = useDraftState(
    draft,
    (state) => state.writeError !== undefined,
  );
  const [leave, setLeave] = useState<() => void>();
  usePreventRemove(asks, ({ data }) => {
    const go = (): void => navigation.dispatch(data.action);
    // A save or a delete leaves before this has been drawn again.
    if (draft.read().unsaved) setLeave(() => go);
    else go();
  });
  useBrowserBack(asks, goBack);
  useEffect(
    () => (onlyInMemory ? askBeforeUnload() : undefined),
    [onlyInMemory],
  );
  if (!leave) return null;

  const close = (): void => setLeave(undefined);
  return (
    <Dialog
      title="Leave without saving?"
      onClose={close}
      actions={
        <>
          <Button variant="accent" label="Keep editing" onPress={close} />
          <Button
            label="Keep as a draft"
            onPress={() => {
              close();
              leave();
            }}
          />
          <Button
            variant="danger"
            label="Discard"
            onPress={() => {
              close();
              leave();
              discardWithUndo(draft);
            }}
          />
        </>
      }
    >
      <Txt>A draft stays on this phone. Your team sees it once you save.</Txt>
    </Dialog>
  );
}
