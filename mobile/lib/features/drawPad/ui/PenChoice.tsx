import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Segments } from "../../../components/Choices";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { inks, nibs } from "../drawing";
import type { Pen } from "./Pad";

const widths = nibs.map(({ name, width }) => ({ label: name, value: width }));

export function PenChoice({
  pen,
  onChange,
}: {
  pen: Pen;
  onChange(pen: Pen): void;
}): ReactNode {
  return (
    <>
      <View role="radiogroup" aria-label="Colour" style={styles.inks}>
        {inks.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === pen.color}
            onPress={() => onChange({ ...pen, color })}
            style={styles.ink}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === pen.color && <Icon name="check" color={colors.page} />}
            </View>
          </Touchable>
        ))}
      </View>
      <Segments<number>
        label="Width"
        hideLabel
        options={widths}
        value={pen.width}
        onChange={(width) => onChange({ ...pen, width })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inks: { flexDirection: "row" },
  ink: { flex: 1, alignItems: "center" },
  swatch: {
    width: 36,
    height: 36,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
