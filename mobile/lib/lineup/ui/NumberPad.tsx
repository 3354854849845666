import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../colors";
import { Row } from "../../components/Card";
import { Touchable } from "../../components/Touchable";
import { Txt } from "../../components/Txt";

const rows = [[..."123"], [..."456"], [..."789"], ["Erase", "0", "Next"]];

export function NumberPad({ onKey }: { onKey(key: string): void }): ReactNode {
  return rows.map((keys) => (
    <Row key={keys.join()}>
      {keys.map((key) => (
        <Touchable
          key={key}
          aria-label={key}
          shades={key === "Next" ? colors.accent : colors.neutral}
          onPress={() => onKey(key)}
          style={styles.key}
        >
          <Txt
            kind="heading"
            center
            maxFontSizeMultiplier={1.3}
            color={key === "Next" ? colors.page : undefined}
          >
            {key}
          </Txt>
        </Touchable>
      ))}
    </Row>
  ));
}

const styles = StyleSheet.create({ key: { flex: 1, minHeight: 52 } });
