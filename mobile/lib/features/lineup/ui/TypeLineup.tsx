import {
  findLineupMatch,
  firstFreeMatch,
  stationLabel,
  stations,
  stepMatch,
} from "@toolbox/rules/lineup";
import {
  levelOptions,
  matchLabel,
  type Competition,
} from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Button, IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { NumberPad } from "../../../components/NumberPad";
import { Pane } from "../../../components/Pane";
import { ErrorText, Txt } from "../../../components/Txt";
import { MatchCard } from "../../matches";
import { usePad } from "../usePad";

export function TypeLineup({
  competition,
}: {
  competition: Competition;
}): ReactNode {
  const { lineup, at, teams, problem, saveError, press, moveTo, save } =
    usePad(competition);
  const current = Math.max(0, teams.length - 1);
  const existing = findLineupMatch(lineup, at);
  const shown = existing ?? findLineupMatch(lineup, stepMatch(at, -1));

  return (
    <Pane
      width="main"
      top={
        <Txt center numberOfLines={1}>
          {competition.name}
        </Txt>
      }
      footer={<NumberPad onKey={press} />}
    >
      <Row>
        <IconButton
          icon="remove"
          label="Previous match"
          disabled={at.matchNumber <= 1}
          onPress={() => moveTo(stepMatch(at, -1))}
        />
        <Txt
          kind="title"
          center
          maxFontSizeMultiplier={1.2}
          style={styles.fill}
        >
          {matchLabel(at)}
        </Txt>
        <IconButton
          icon="add"
          label="Next match"
          onPress={() => moveTo(stepMatch(at, 1))}
        />
      </Row>
      <Row style={styles.slots}>
        {stations.map((station, slot) => (
          <View
            key={slot}
            style={[
              styles.fill,
              styles.slot,
              { backgroundColor: colors[station.alliance].deep },
              slot === current && styles.current,
            ]}
          >
            <Txt kind="badge" maxFontSizeMultiplier={1.3}>
              {stationLabel(station)}
            </Txt>
            <Txt kind="heading" maxFontSizeMultiplier={1}>
              {teams[slot] || "–"}
            </Txt>
          </View>
        ))}
      </Row>
      <ErrorText>{problem}</ErrorText>
      {saveError && (
        <>
          <ErrorText>{`Not saved yet: ${saveError}`}</ErrorText>
          <Button label="Save again" onPress={save} />
        </>
      )}
      <Txt>
        {existing
          ? "Typing four teams replaces this:"
          : shown
            ? saveError
              ? "Waiting:"
              : "Saved:"
            : "Five digits move on by themselves. Tap Next after a shorter number."}
      </Txt>
      {shown && <MatchCard match={shown} />}
      <Segments
        label="Level"
        hideLabel
        options={levelOptions}
        value={at.level}
        onChange={(level) => moveTo(firstFreeMatch(lineup, level))}
      />
    </Pane>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  slots: { gap: 4 },
  slot: {
    alignItems: "center",
    paddingVertical: 6,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: "transparent",
  },
  current: { borderColor: colors.accent.rest },
});
