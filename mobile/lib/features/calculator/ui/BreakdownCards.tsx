import { formatClock } from "@toolbox/rules/clock";
import { alliances, type Alliance } from "@toolbox/rules/records";
import {
  allianceNames,
  breakdownOf,
  isEmptySheet,
  optionsOf,
} from "@toolbox/rules/scoring";
import { timerSpan } from "@toolbox/rules/timer";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { Card, Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import { useDraftState } from "../../../editing/useDraft";
import type { SheetDraft } from "../sheetDraft";

type Props = { draft: SheetDraft };

const Line = memo(function Line(
  line: Record<Alliance, number | string> & { label: string },
): ReactNode {
  const { label, red, blue } = line;
  const figure = (alliance: Alliance): ReactNode => (
    <Txt
      kind="control"
      center
      color={colors[alliance].light}
      style={styles.figure}
    >
      {line[alliance]}
    </Txt>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={label ? `${label}: red ${red}, blue ${blue}` : "Red and blue"}
    >
      <Row>
        {figure("red")}
        <Txt center style={styles.label}>
          {label}
        </Txt>
        {figure("blue")}
      </Row>
    </View>
  );
});

/** A timed run's taps, each with how long the run had gone. */
const Taps = memo(function Taps({ draft }: Props): ReactNode {
  const { season } = draft;
  const record = useDraftState(draft, (sheet) => sheet.record);
  if (!record?.taps?.length) return null;
  const { from } = timerSpan(season, record.timerMode ?? "full");
  const lines = record.taps.flatMap(({ t, key, value }) => {
    const element = season.elements.find((one) => one.key === key);
    if (!element) return [];
    const time = formatClock(Math.max(0, Math.floor(t - from)));
    return `${time}  ${element.label}: ${optionsOf(element)[value] ?? value}`;
  });
  return (
    <Card style={styles.card}>
      <Txt kind="label">Taps, from the start of the run</Txt>
      <Txt>{lines.join("\n")}</Txt>
    </Card>
  );
});

export function BreakdownCards({ draft }: Props): ReactNode {
  const { season } = draft;
  const { columns, ranking } = useDraftState(draft, (sheet) => sheet);
  return (
    <>
      <Card style={styles.card}>
        <Line label="" {...allianceNames} />
        {breakdownOf(season, columns).map((line) => (
          <Line key={line.label} {...line} />
        ))}
      </Card>
      {ranking &&
        alliances.map((alliance) => {
          const { total, forResult, bonuses } = ranking[alliance];
          const isTie = ranking.red.forResult === ranking.blue.forResult;
          return (
            <Card key={alliance} style={styles.card}>
              <Txt kind="label" color={colors[alliance].light}>
                {isEmptySheet(columns)
                  ? allianceNames[alliance]
                  : `${allianceNames[alliance]}: ${total} RP`}
              </Txt>
              {forResult > 0 && !isEmptySheet(columns) && (
                <Txt
                  color={colors.good}
                >{`${forResult} RP for the ${isTie ? "tie" : "win"}`}</Txt>
              )}
              {bonuses.map(({ key, earned, text }) => (
                <Txt key={key} color={earned ? colors.good : undefined}>
                  {text}
                </Txt>
              ))}
            </Card>
          );
        })}
      {!ranking && season.ranking && (
        <Txt>Only qualification matches give ranking points.</Txt>
      )}
      <Taps draft={draft} />
      <Txt>{[season.name, season.rulesVersion].filter(Boolean).join(": ")}</Txt>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 10 },
  figure: { flex: 1 },
  label: { flex: 3 },
});
