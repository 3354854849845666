import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button, IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import { useDraft, useDraftState } from "../../../editing/useDraft";
import { beginMatch, entryKind, formTitle } from "../form";
import { useScoutSettings } from "../scoutSettings";
import { useNextForm } from "../useNextForm";

const fill = { flex: 1 };

/** Resumes the match in progress, or begins the next one. */
export function ScoutButton({ onOpen }: { onOpen(): void }): ReactNode {
  const draft = useDraft(entryKind);
  // It stays under the live match, whose taps must not redraw it.
  const begun = useDraftState(draft, ({ values }) =>
    (values.step ?? "setup") === "setup" ? undefined : formTitle(values),
  );
  const hasScouted = useStore(
    useScoutSettings(),
    ({ previous }) => previous !== undefined,
  );
  const next = useNextForm();
  const setUp = (): void => {
    draft.discard();
    onOpen();
  };

  if (begun)
    return (
      <Button
        variant="accent"
        icon="play_arrow"
        label={`Resume ${begun}`}
        onPress={onOpen}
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
          beginMatch(draft, next);
          onOpen();
        }}
      />
    </>
  );
}
