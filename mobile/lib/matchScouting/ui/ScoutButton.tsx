import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button, IconButton } from "../../components/Button";
import { Row } from "../../components/Card";
import { Txt } from "../../components/Txt";
import { useCompetition, useWorkspace } from "../../workspace/hooks";
import { beginDraft, formTitle, nextForm, useScoutingStore } from "../store";

const fill = { flex: 1 };

/** Resumes the match in progress, or opens the next one. `replace` takes the place of this screen. */
export function ScoutButton({ replace }: { replace?: boolean }): ReactNode {
  const { workspace } = useWorkspace();
  const store = useScoutingStore();
  const state = useStore(store);
  const next = nextForm(state, useCompetition());
  const open = (): void =>
    replace ? router.replace("/scout") : router.push("/scout");
  const setUp = (): void => {
    if (state.draft) void store.keep({ draft: undefined });
    open();
  };

  if (state.draft && state.draft.step !== "setup")
    return (
      <Button
        variant="accent"
        icon="play_arrow"
        label={`Resume ${formTitle(state.draft.form)}`}
        onPress={open}
      />
    );
  if (!next.teamNumber)
    return (
      <Button
        variant="accent"
        label={state.previous ? "Scout the next match" : "Scout a match"}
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
