import { tagLabels } from "@toolbox/rules/practice";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { Card } from "../../../components/Card";
import { CheckRow } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import type { Comparison } from "../report";

type Props = Comparison & { onChoose(pair: string[]): void };

/** Three columns leave a phone no room for larger text than this. */
const inTable = { maxFontSizeMultiplier: 1.3 };

/** Two tags side by side. With more than two to choose from, each name is a button. */
export function ComparisonCard({
  field,
  names,
  pair,
  rows,
  verdict,
  onChoose,
}: Props): ReactNode {
  const [replacing, setReplacing] = useState<string>();
  const close = (): void => setReplacing(undefined);
  function replace(old: string, next: string): void {
    // Choosing the other column's tag swaps the two.
    onChoose(
      pair.map((name) => (name === old ? next : name === next ? old : name)),
    );
    close();
  }
  function columnHead(name: string): ReactNode {
    const words = (
      <Txt {...inTable} kind="label" center numberOfLines={3}>
        {name}
      </Txt>
    );
    return names.length > 2 ? (
      <Touchable
        key={name}
        aria-label={`${name}. Compare another`}
        shades={colors.neutral}
        onPress={() => setReplacing(name)}
        style={styles.column}
      >
        {words}
      </Touchable>
    ) : (
      <View key={name} style={styles.column}>
        {words}
      </View>
    );
  }
  return (
    <Card>
      <View style={styles.row}>
        <Txt {...inTable} kind="control" role="heading" style={styles.label}>
          {tagLabels[field]}
        </Txt>
        {pair.map(columnHead)}
      </View>
      <View style={styles.table}>
        {rows.map(({ label, texts }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}, ${texts.join(" against ")}`}
            style={styles.row}
          >
            <Txt {...inTable} style={styles.label}>
              {label}
            </Txt>
            {texts.map((text, at) => (
              <Txt
                {...inTable}
                key={at}
                kind="label"
                center
                style={styles.column}
              >
                {text}
              </Txt>
            ))}
          </View>
        ))}
      </View>
      <Txt color={colors.text.strong}>{verdict}</Txt>
      {replacing ? (
        <Dialog title="Compare" onClose={close} dismiss="Cancel">
          {names.map((name) => (
            <CheckRow
              key={name}
              role="radio"
              label={name}
              checked={name === replacing}
              onChange={() => replace(replacing, name)}
            />
          ))}
        </Dialog>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 4 },
  row: { flexDirection: "row", alignItems: "center", gap: 4 },
  label: { flex: 4 },
  column: { flex: 3 },
});
