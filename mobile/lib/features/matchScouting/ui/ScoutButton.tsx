import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button, IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import { useWorkspace } from "../../../workspace/hooks";
import { beginDraft, formTitle, useScoutingStore } from "../store";
import { useNextForm } from "../useNextForm";

const fill = { flex: 1 };

/** Resumes the match in progress, or opens the next one. `replace` takes the place of this screen. */
export function ScoutButton({ replace }: { replace?: boolean }): ReactNode {
  const { workspace } = useWorkspace();
  const store = useScoutingStore();
  // It stays under the live match, whose taps must not redraw it.
  const begun = useStore(store, ({ draft }) =>
    draft?.step === "setup" ? undefined : draft?.form,
  );
  const hasScouted = useStore(store, ({ previous }) => previous !== undefined);
  const next = useNextForm();
  const open = (): void =>
    replace ? router.replace("/scout") : router.push("/scout");
  const setUp = (): void => {
    if (store.getState().draft) void store.keep({ draft: undefined });
    open();
  };

  if (begun)
    return (
      <Button
        variant="accent"
        icon="play_arrow"
        label={`Resume ${formTitle(begun)}`}
        onPress={open}
      />
    );
  if (!next.teamNumber)
    return (
      <Button
        variant="accent"
        label={hasScouted ? "Scout the next match" : "Scout a match"}
        onPress={setUp}
      />
    );
  return (
    <>
      <Row>
        <Txt kind="control" maxFontSizeMultiplier={1.4} style={fill}>
          Next: {formTitle(next)}
        </Txt>
        <IconButton icon="edit" label="Change match or team" onPress={setUp} />
      </Row>
      <Button
        variant="accent"
        label="Scout this match"
        onPress={() => {
          beginDraft(store, workspace.seasonId, next);
          open();
        }}
      />
    </>
  );
}
