import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { Row } from "../../../components/Card";
import { TwoThumbKey } from "../../../components/TwoThumbKey";
import { Txt } from "../../../components/Txt";

const rows = [[..."123"], [..."456"], [..."789"], ["Erase", "0", "Next"]];

export function NumberPad({ onKey }: { onKey(key: string): void }): ReactNode {
  return (
    <View style={styles.pad}>
      {rows.map((keys) => (
        <Row key={keys.join()}>
          {keys.map((key) => (
            <TwoThumbKey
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
            </TwoThumbKey>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.buttons },
  key: { flex: 1, minHeight: 52 },
});
