import {
  coverageOf,
  findLineupMatch,
  isWholeTeam,
  stationLabel,
  stations,
} from "@toolbox/rules/lineup";
import { levelOptions, matchLabel, type Level } from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../colors";
import { IconButton } from "../../components/Button";
import { Row } from "../../components/Card";
import { Segments } from "../../components/Choices";
import { Screen } from "../../components/Screen";
import { ErrorText, Txt } from "../../components/Txt";
import { useAction } from "../../components/useAction";
import { haptic } from "../../device/haptics";
import { useLineup, useLineupDraft } from "../useLineup";
import { MatchRow } from "./MatchRow";
import { NoCompetition } from "./NoCompetition";
import { NumberPad } from "./NumberPad";

export function TypeLineup(): ReactNode {
  const { competition, lineup, add } = useLineup();
  const { teams, loaded, keep } = useLineupDraft();
  const { run, busy, error } = useAction();
  const firstFree = (of: Level): number =>
    Math.max(
      0,
      ...lineup
        .filter((match) => match.level === of)
        .map(({ number }) => number),
    ) + 1;
  const [level, setLevel] = useState<Level>("qualification");
  const [matchNumber, setMatchNumber] = useState(() => firstFree(level));
  if (!competition) return <NoCompetition />;
  const done = teams.slice(0, -1);
  const typed = teams[done.length] ?? "";
  const existing = findLineupMatch(lineup, { level, matchNumber });
  const shown =
    existing ??
    findLineupMatch(lineup, { level, matchNumber: matchNumber - 1 });

  function finish(team: string): void {
    keep({ teams: [...done, team] });
    run(() => {
      if (done.includes(team))
        throw new Error(`Team ${team} is already in this match.`);
      if (done.length < stations.length - 1)
        return void keep({ teams: [...done, team, ""] });
      const numbers = [...done, team].map(Number);
      return add([
        {
          level,
          number: matchNumber,
          red: numbers.slice(0, 2),
          blue: numbers.slice(2),
        },
      ]).then(() => {
        keep({ teams: [] });
        setMatchNumber(matchNumber + 1);
      });
    });
  }

  function press(key: string): void {
    if (busy || !loaded) return;
    haptic();
    if (key === "Erase")
      keep({ teams: typed ? [...done, typed.slice(0, -1)] : done });
    else if (key === "Next") {
      if (typed) finish(typed);
    } else if (typed.length < 5 && typed + key !== "0") {
      if (isWholeTeam(lineup, typed + key)) finish(typed + key);
      else keep({ teams: [...done, typed + key] });
    }
  }

  return (
    <Screen
      title="Type a line-up"
      width="main"
      footer={<NumberPad onKey={press} />}
    >
      <Segments
        label="Level"
        hideLabel
        options={levelOptions}
        value={level}
        onChange={(next) => {
          setLevel(next);
          setMatchNumber(firstFree(next));
        }}
      />
      <Row>
        <IconButton
          icon="remove"
          label="Previous match"
          disabled={matchNumber <= 1}
          onPress={() => setMatchNumber(matchNumber - 1)}
        />
        <Txt kind="title" center style={styles.fill}>
          {matchLabel({ level, matchNumber })}
        </Txt>
        <IconButton
          icon="add"
          label="Next match"
          onPress={() => setMatchNumber(matchNumber + 1)}
        />
      </Row>
      <Row style={styles.slots}>
        {stations.map((station, at) => (
          <View
            key={at}
            style={[
              styles.fill,
              styles.slot,
              { backgroundColor: colors[station.alliance].deep },
              at === done.length && styles.current,
            ]}
          >
            <Txt kind="badge" maxFontSizeMultiplier={1.3}>
              {stationLabel(station)}
            </Txt>
            <Txt kind="heading" maxFontSizeMultiplier={1}>
              {teams[at] || "–"}
            </Txt>
          </View>
        ))}
      </Row>
      <ErrorText>{error}</ErrorText>
      <Txt>
        {existing
          ? "Typing four teams replaces this:"
          : shown
            ? "Saved:"
            : "Five digits move on by themselves. Tap Next after a shorter number."}
      </Txt>
      {shown &&
        coverageOf([shown], []).map((row) => <MatchRow key="shown" {...row} />)}
    </Screen>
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
