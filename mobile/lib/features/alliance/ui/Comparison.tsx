import { photoIdOf } from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { RobotPhoto } from "../../../workspace/RobotPhoto";
import { ViewingNotice } from "../../competition";
import { MatchesBehind, type MatchLinks } from "../../matches";
import { titleOf } from "../candidates";
import { linesOf, verdictOn } from "../comparison";
import type { PickListState } from "../usePickList";
import { TeamKeys } from "./TeamKeys";

const mostTeams = 4;

type Props = {
  list: PickListState;
  teams: number[];
  links: MatchLinks;
  onChange(teams: number[]): void;
  onAddTeam(): void;
};

/** Two to four teams side by side. */
export function Comparison({
  list,
  teams,
  links,
  onChange,
  onAddTeam,
}: Props): ReactNode {
  const { figures, candidates } = list;
  const chosen = [...new Set(teams)]
    .flatMap((team) => candidates.get(team) ?? [])
    .slice(0, mostTeams);
  const numbers = chosen.map(({ team }) => team);
  const [choosing, setChoosing] = useState(chosen.length < 2);
  const [explained, setExplained] = useState<number>();

  if (candidates.size < 2)
    return (
      <Pane>
        <ViewingNotice />
        <Empty
          icon="balance"
          title="No teams to compare"
          hint="It takes at least two."
        >
          <Button
            variant="accent"
            icon="add"
            label="Add team"
            onPress={onAddTeam}
          />
        </Empty>
      </Pane>
    );
  if (choosing || chosen.length < 2)
    return (
      <Pane
        footer={
          <Button
            variant="accent"
            label={
              chosen.length < 2 ? "Compare" : `Compare ${chosen.length} teams`
            }
            disabled={chosen.length < 2}
            onPress={() => setChoosing(false)}
          />
        }
      >
        <ViewingNotice />
        <Txt kind="heading" role="heading">
          Choose two to four teams
        </Txt>
        <TeamKeys
          keys={[...candidates.values()].map(({ team, isOurs, markText }) => ({
            team,
            isOurs,
            struck: markText,
            checked: numbers.includes(team),
            disabled: numbers.length === mostTeams && !numbers.includes(team),
          }))}
          onPress={(team) =>
            onChange(
              numbers.includes(team)
                ? numbers.filter((other) => other !== team)
                : [...numbers, team],
            )
          }
        />
      </Pane>
    );

  const photoIds = numbers.map((team) =>
    photoIdOf(figures.pitOf(team)?.photoUrl),
  );
  const growth = { maxFontSizeMultiplier: chosen.length > 2 ? 1.2 : 1.8 };
  return (
    <Pane
      width="list"
      top={
        <View style={styles.cells}>
          {chosen.map((candidate) => (
            <Touchable
              key={candidate.team}
              aria-label={`Matches of ${titleOf(candidate)}`}
              onPress={() => setExplained(candidate.team)}
              style={styles.cell}
            >
              <Txt kind="heading" center {...growth}>
                {candidate.team}
              </Txt>
              <Txt
                kind="badge"
                center
                color={colors.text.body}
                numberOfLines={1}
                {...growth}
              >
                {candidate.name}
              </Txt>
            </Touchable>
          ))}
        </View>
      }
      footer={<Button label="Change teams" onPress={() => setChoosing(true)} />}
    >
      <ViewingNotice />
      <Txt kind="control">{verdictOn(list, numbers)}</Txt>
      <View tabIndex={0} style={styles.table}>
        {photoIds.some(Boolean) && (
          <View style={[styles.cells, styles.line]}>
            {photoIds.map((id, index) => (
              <View key={numbers[index]} style={[styles.cell, styles.photo]}>
                {id && <RobotPhoto key={id} id={id} thumbnail />}
              </View>
            ))}
          </View>
        )}
        {linesOf(list, chosen).map(({ label, texts, best }, place) => (
          <View
            key={place}
            accessible
            role="group"
            aria-label={`${label}. ${texts.map((text, index) => `${numbers[index]}: ${text || "none"}`).join(", ")}`}
            style={[styles.line, place % 2 === 0 && styles.shaded]}
          >
            <Txt kind="badge" center color={colors.text.body}>
              {label}
            </Txt>
            <View style={styles.cells}>
              {texts.map((text, index) => (
                <Txt
                  key={numbers[index]}
                  kind={
                    texts.some(({ length }) => length > 8) ? "label" : "control"
                  }
                  center
                  numberOfLines={8}
                  color={index === best ? colors.accent.rest : undefined}
                  style={styles.cell}
                  {...growth}
                >
                  {text || "–"}
                </Txt>
              ))}
            </View>
          </View>
        ))}
      </View>
      {explained && (
        <MatchesBehind
          figures={figures}
          teams={[explained]}
          links={links}
          onClose={() => setExplained(undefined)}
        />
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  // As wide as the pinned row of teams above it.
  table: { marginHorizontal: space.groups - space.pageX },
  line: { paddingVertical: 5, borderRadius: radius.control },
  shaded: { backgroundColor: colors.surface.rest },
  cells: { flexDirection: "row" },
  cell: { flex: 1, paddingHorizontal: 2 },
  photo: { alignItems: "center" },
});
