import { collections } from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radius } from "../colors";
import { Button } from "../components/Button";
import { Row } from "../components/Card";
import { ErrorText, Txt } from "../components/Txt";
import { useCompetition, useCompetitionOf } from "../workspace/competition";
import { useSeasons, useWorkspace } from "../workspace/hooks";
import { discardWithUndo } from "./discard";
import { LeaveQuestion } from "./LeaveQuestion";
import type { SomeDraft } from "./types";
import { useDraftState } from "./useDraft";

/** The draft's season and competition by name, where they are not the team's present ones. */
function useOtherPlace(draft: SomeDraft): string {
  const seasonId = useDraftState(draft, (state) => state.seasonId);
  // A form may let its user choose the competition.
  const competitionId = useDraftState(
    draft,
    (state) => ({ ...state, ...state.values }).competitionId,
  );
  const season = useSeasons().find(({ id }) => id === seasonId);
  const competition = useCompetitionOf(competitionId);
  const { workspace } = useWorkspace();
  const elsewhere =
    competition?.id !== useCompetition()?.id &&
    "competitionId" in collections[draft.name].fields;
  return [
    seasonId !== workspace.seasonId && season?.name,
    elsewhere && competition?.name,
  ]
    .filter(Boolean)
    .join(" · ");
}

type Props = {
  draft: SomeDraft;
  /** The user was working on this draft a moment ago, in another step of the same screen. */
  continued?: boolean;
  /** For the draft of a part, which doesn't hold its record. */
  recordDeleted?: boolean;
  style?: StyleProp<ViewStyle>;
};

/**
 * Every editor starts with this. It says that a draft came back, where it will be saved, that its
 * record was deleted or that it can't be stored, and it asks the question on Back.
 */
export function DraftNotice({
  draft,
  continued,
  recordDeleted,
  style,
}: Props): ReactNode {
  const unsaved = useDraftState(draft, (state) => state.unsaved);
  const deleted = useDraftState(draft, (state) => state.record?.deleted);
  const writeError = useDraftState(draft, (state) => state.writeError);
  const place = useOtherPlace(draft);
  const [restored, setRestored] = useState(unsaved && !continued);
  if (restored && !unsaved) setRestored(false);
  const words = [
    restored && "Your unsaved changes are back.",
    unsaved && place && `This will be saved in ${place}.`,
    (deleted || recordDeleted) && "This was deleted. Saving brings it back.",
  ]
    .filter(Boolean)
    .join(" ");
  return (
    <>
      {(words !== "" || writeError !== undefined) && (
        <Row style={[styles.notice, style]}>
          <View style={styles.words}>
            {words ? (
              <Txt
                role="status"
                color={colors.stale}
                maxFontSizeMultiplier={1.4}
              >
                {words}
              </Txt>
            ) : null}
            <ErrorText>{writeError}</ErrorText>
          </View>
          {restored && (
            <Button
              variant="plain"
              label="Discard"
              spoken="Discard unsaved changes"
              maxFontSizeMultiplier={1.4}
              onPress={() => discardWithUndo(draft)}
            />
          )}
        </Row>
      )}
      <LeaveQuestion draft={draft} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 0,
    borderRadius: radius.control,
    backgroundColor: colors.surface.rest,
  },
  words: { flex: 1, paddingLeft: 14, paddingRight: 4, paddingVertical: 8 },
});
