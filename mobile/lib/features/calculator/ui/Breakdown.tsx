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
import { sheetFormSchema } from "../sheetForm";
import type { SheetDraft } from "../sheetDraft";
import { useDraftState } from "../../../editing/useDraft";

type Props = { draft: SheetDraft; onClose(): void };

export function Breakdown({ draft, onClose }: Props): ReactNode {
  const { season } = draft;
  const { record, values, columns, score, ranking } = useDraftState(
    draft,
    (sheet) => sheet,
  );
  const unnamed = {
    ...values,
    matchNumber: undefined,
    redTeams: [],
    blueTeams: [],
  };
  const text = sheetText(season, {
    ...((record && sheetFormSchema([]).safeParse(values).data) ?? unnamed),
    ...columns,
  });
  const [sent, setSent] = useState<string>();
  const lines = [
    { label: "", ...allianceNames },
    ...breakdownOf(season, columns),
  ];
  return (
    <Dialog
      title={outcomeText(outcomeOf(score))}
      onClose={onClose}
      actions={
        <>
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
        </>
      }
    >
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
    </Dialog>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 10 },
  figure: { flex: 1 },
  label: { flex: 3 },
});
