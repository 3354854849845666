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
  /** Makes the pad two low rows, each with one of these after its five digits. */
  extraKeys?: [ReactNode, ReactNode];
};

export function NumberPad({
  onKey,
  action = "Next",
  extraKeys,
}: Props): ReactNode {
  const { short } = useBreakpoint();
  const named: Record<string, string> = { Backspace: "Erase", Enter: action };
  useTypedKeys(use(InFront) ? (key) => onKey(named[key] ?? key) : undefined);

  function key(name: string): ReactNode {
    return (
      <TwoThumbKey
        key={name === action ? "action" : name}
        aria-label={name}
        shades={name === action ? colors.accent : colors.neutral}
        onPress={() => onKey(name)}
        style={extraKeys ? styles.lowKey : short ? styles.key : styles.tallKey}
      >
        <Txt
          kind={extraKeys && name.length > 1 ? "label" : "heading"}
          center
          maxFontSizeMultiplier={extraKeys ? 1.1 : 1.3}
          color={name === action ? colors.page : undefined}
        >
          {name}
        </Txt>
      </TwoThumbKey>
    );
  }

  if (extraKeys)
    return (
      <View style={styles.tight}>
        {["12345", "67890"].map((digits, row) => (
          <Row key={row} style={styles.tight}>
            {[...digits].map(key)}
            {extraKeys[row]}
            {key(row === 0 ? "Erase" : action)}
          </Row>
        ))}
      </View>
    );
  const rows = [[..."123"], [..."456"], [..."789"], ["Erase", "0", action]];
  return (
    <View style={styles.pad}>
      {rows.map((names, row) => (
        <Row key={row}>{names.map(key)}</Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.buttons },
  tight: { gap: 2 },
  lowKey: { flex: 1 },
  key: { flex: 1, minHeight: 52 },
  tallKey: { flex: 1, minHeight: 64 },
});
