import { alliances } from "@toolbox/rules/records";
import {
  allianceNames,
  breakdownOf,
  outcomeOf,
  outcomeText,
  sheetText,
} from "@toolbox/rules/scoring";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { Txt } from "../../../components/Txt";
import { sendText } from "../../../device/sendText";
import { readForm } from "../sheetForm";
import type { SheetDraft } from "../sheetDraft";
import { useSheet } from "../useSheetDraft";

type Props = { draft: SheetDraft; onClose(): void };

export function Breakdown({ draft, onClose }: Props): ReactNode {
  const { season, saved } = draft;
  const { columns, score, ranking, form } = useSheet(draft, (sheet) => sheet);
  const unnamed = { ...form, redTeams: [], blueTeams: [] };
  const text = sheetText(season, {
    ...((saved && readForm(form, []).details) ?? unnamed),
    ...columns,
  });
  const [sent, setSent] = useState<string>();
  const lines = [
    { label: "", ...allianceNames },
    ...breakdownOf(season, columns),
  ];
  return (
    <Dialog title={outcomeText(outcomeOf(score))} onClose={onClose}>
      <Card style={styles.card}>
        {lines.map(({ label, red, blue }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={
              label ? `${label}: red ${red}, blue ${blue}` : "Red and blue"
            }
          >
            <Row>
              <Txt
                kind="control"
                center
                color={colors.red.light}
                style={styles.figure}
              >
                {red}
              </Txt>
              <Txt center style={styles.label}>
                {label}
              </Txt>
              <Txt
                kind="control"
                center
                color={colors.blue.light}
                style={styles.figure}
              >
                {blue}
              </Txt>
            </Row>
          </View>
        ))}
      </Card>
      {ranking &&
        alliances.map((alliance) => (
          <Card key={alliance} style={styles.card}>
            <Txt kind="label" color={colors[alliance].light}>
              {allianceNames[alliance]}: {ranking[alliance].total} RP,{" "}
              {ranking[alliance].forResult} for the result
            </Txt>
            {ranking[alliance].bonuses.map((bonus) => (
              <Txt
                key={bonus.key}
                color={bonus.earned ? colors.good : undefined}
              >
                {bonus.text}
              </Txt>
            ))}
          </Card>
        ))}
      {!ranking && season.ranking && (
        <Txt>Only qualification matches give ranking points.</Txt>
      )}
      <Txt>{[season.name, season.rulesVersion].filter(Boolean).join(": ")}</Txt>
      {sent ? (
        <Txt role="alert" color={colors.good}>
          {sent}
        </Txt>
      ) : null}
      <Button
        icon="share"
        label="Share as text"
        onPress={async () => setSent(await sendText(text))}
      />
      <Button variant="plain" label="Close" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 10 },
  figure: { flex: 1 },
  label: { flex: 3 },
});
