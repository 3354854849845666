import { stationLabel } from "@toolbox/rules/lineup";
import {
  alliances,
  type Alliance,
  type ScoreSheet,
} from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors } from "../../../colors";
import { Card, Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import { timeOfDay } from "../../../device/timeText";
import { useDraftState } from "../../../editing/useDraft";
import type { SheetDraft } from "../sheetDraft";

type Props = { draft: SheetDraft; style?: StyleProp<ViewStyle> };

function Teams({ draft, alliance }: Props & { alliance: Alliance }): ReactNode {
  const text = useDraftState(draft, ({ values }) =>
    values[`${alliance}Teams`]
      .flatMap((team, at) =>
        team ? `${stationLabel({ alliance, position: at + 1 })}: ${team}` : [],
      )
      .join("\n"),
  );
  return text ? (
    <Txt kind="label" color={colors[alliance].light} style={styles[alliance]}>
      {text}
    </Txt>
  ) : null;
}

/** A saved sheet's date, tags, teams and note. */
export function SheetFacts({
  draft,
  record,
  style,
}: Props & { record: ScoreSheet }): ReactNode {
  const time = Date.parse(record.startedAt ?? record.createdAt);
  const day = new Date(time).toLocaleDateString(undefined, {
    year: "numeric",
    month: "short",
    day: "numeric",
  });
  const note = useDraftState(draft, ({ values }) => values.note);
  const facts = [
    `${day}, ${timeOfDay(time)}`,
    record.competitionId && draft.competition?.name,
    record.drivers,
    record.robotVersion,
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <Card style={[styles.card, style]}>
      <Txt kind="label">{facts}</Txt>
      <Row style={styles.teams}>
        {alliances.map((alliance) => (
          <Teams key={alliance} draft={draft} alliance={alliance} />
        ))}
      </Row>
      {note ? <Txt selectable>{note}</Txt> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 8 },
  teams: { alignItems: "flex-start" },
  red: { flex: 1 },
  blue: { flex: 1, textAlign: "right" },
});
