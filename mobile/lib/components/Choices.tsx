import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../colors";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

export type Option<Value> = { value: Value; label: string };
type Props<Value> = {
  label: string;
  hideLabel?: boolean;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
};

/** Joined segments, the chosen one in accent. */
export function Segments<Value>({
  label,
  hideLabel,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View style={styles.box}>
      {!hideLabel && <Txt kind="label">{label}</Txt>}
      <View role="radiogroup" aria-label={label} style={styles.segments}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={chosen}
              aria-label={option.label}
              shades={chosen ? colors.accent : colors.neutral}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <Txt kind="label" center color={chosen ? colors.page : undefined}>
                {option.label}
              </Txt>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

type RowProps = {
  label: string;
  detail?: string;
  checked: boolean;
  onChange(checked: boolean): void;
  role?: "checkbox" | "radio" | "switch";
  disabled?: boolean;
};

export function CheckRow({
  label,
  detail,
  checked,
  onChange,
  role = "checkbox",
  disabled,
}: RowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      shades={colors.surface}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View
        style={[
          styles.mark,
          role === "radio" && styles.round,
          checked && styles.checked,
        ]}
      >
        {checked && <Icon name="check" size={18} color={colors.page} />}
      </View>
      <View style={styles.words}>
        <Txt
          kind="label"
          color={disabled ? colors.text.placeholder : undefined}
        >
          {label}
        </Txt>
        {detail ? <Txt>{detail}</Txt> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.label },
  segments: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 2,
    borderRadius: radius.control,
    overflow: "hidden",
  },
  segment: { flexGrow: 1, borderRadius: 0, paddingHorizontal: 8 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  mark: {
    width: 22,
    height: 22,
    borderRadius: radius.badge,
    borderWidth: 2,
    borderColor: colors.text.placeholder,
    alignItems: "center",
    justifyContent: "center",
  },
  round: { borderRadius: radius.pill },
  checked: {
    backgroundColor: colors.accent.rest,
    borderColor: colors.accent.rest,
  },
  words: { flex: 1 },
});
