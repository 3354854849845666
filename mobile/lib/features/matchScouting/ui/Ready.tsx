import { findLineupMatch } from "@toolbox/rules/lineup";
import { seasonDetails, type Season } from "@toolbox/rules/season";
import { parseWholeNumber } from "@toolbox/rules/typed";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors, radius, space, widths } from "../../../colors";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { hideToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { useDraftState } from "../../../editing/useDraft";
import { useContentsOf } from "../../../workspace/competition";
import { typedMatch, type EntryForm } from "../form";
import type { LiveRun } from "../liveRun";
import { useScoutSettings } from "../scoutSettings";
import { useIsCutOff } from "../useIsCutOff";
import { AllianceEach } from "./AllianceEach";
import { TeamPhoto } from "./TeamPhoto";

// It lies over the zones and can't scroll.
const words = { maxFontSizeMultiplier: 1.2 };

/** Whether another scout's phone, knowing nothing of this one, may name the same robots all day. */
function useMayShare(form: EntryForm): boolean {
  const { matches, entries } = useContentsOf(form.competitionId);
  const match = findLineupMatch(matches, typedMatch(form));
  const keepsStation = useStore(useScoutSettings(), ({ station }) => !!station);
  const isSuggested =
    match && !keepsStation && Object.keys(match.scouts).length === 0;
  return Boolean(useIsCutOff() && isSuggested && entries.length === 0);
}

function hintOf(season: Season): string {
  const start = "Start when the field clock does.";
  return season.actions.some(({ maxCount }) => maxCount > 1)
    ? `${start} One tap on a number records a whole ${seasonDetails(season).words.volley.one}.`
    : start;
}

/** Covers the zones until the match starts. */
export function Ready({ live }: { live: LiveRun }): ReactNode {
  const form = useDraftState(live.draft, ({ values }) => values);
  const settings = useScoutSettings();
  const leftHanded = useStore(settings, (state) => state.leftHanded);
  const mayShare = useMayShare(form);
  return (
    <View style={styles.cover}>
      <View style={styles.card}>
        <Row>
          <TeamPhoto
            competitionId={form.competitionId}
            team={parseWholeNumber(form.teamNumber)}
            width={110}
          />
          <Txt {...words} center style={styles.fill}>
            {mayShare
              ? "Others scouting too? With no signal, take one alliance each."
              : hintOf(live.season)}
          </Txt>
        </Row>
        {mayShare && <AllianceEach />}
        <Row style={styles.choices}>
          <Button
            {...words}
            variant="plain"
            label="Change"
            spoken="Change match or team"
            onPress={() => live.draft.edit({ step: "setup" })}
          />
          <Button
            {...words}
            variant="plain"
            icon="swap_horiz"
            label={leftHanded ? "Right-handed" : "Left-handed"}
            onPress={() => void settings.update({ leftHanded: !leftHanded })}
          />
        </Row>
        <Button
          {...words}
          variant="accent"
          icon="play_arrow"
          label="Start match"
          onPress={() => {
            // A toast would hide the clock.
            hideToast();
            live.step({ type: "start" });
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "flex-end",
    padding: space.pageY,
    backgroundColor: "#00000060",
  },
  card: {
    width: "100%",
    maxWidth: widths.main,
    gap: space.label,
    padding: space.groups,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.neutral.rest,
    backgroundColor: colors.page,
  },
  choices: { justifyContent: "space-between", gap: 0 },
});
