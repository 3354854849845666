import { use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../colors";
import { useTypedKeys } from "../device/typedKeys";
import { Row } from "./Card";
import { InFront } from "./screenContext";
import { TwoThumbKey } from "./TwoThumbKey";
import { Txt } from "./Txt";
import { useBreakpoint } from "./useBreakpoint";

type Props = {
  /** Gets a digit, "Erase" or `action`. */
  onKey(key: string): void;
  /** The word on the last key. */
  action?: string;
};

export function NumberPad({ onKey, action = "Next" }: Props): ReactNode {
  const { short } = useBreakpoint();
  const named: Record<string, string> = { Backspace: "Erase", Enter: action };
  useTypedKeys(use(InFront) ? (key) => onKey(named[key] ?? key) : undefined);
  const rows = [[..."123"], [..."456"], [..."789"], ["Erase", "0", action]];
  return (
    <View style={styles.pad}>
      {rows.map((keys, row) => (
        <Row key={row}>
          {keys.map((key, column) => (
            <TwoThumbKey
              key={column}
              aria-label={key}
              shades={key === action ? colors.accent : colors.neutral}
              onPress={() => onKey(key)}
              style={short ? styles.key : styles.tallKey}
            >
              <Txt
                kind="heading"
                center
                maxFontSizeMultiplier={1.3}
                color={key === action ? colors.page : undefined}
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
  tallKey: { flex: 1, minHeight: 64 },
});
