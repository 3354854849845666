import type { Alliance } from "@toolbox/rules/records";
import { memo, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, touchSize, type Shades } from "../../../colors";
import { Icon } from "../../../components/Icon";
import { TwoThumbKey } from "../../../components/TwoThumbKey";
import { Txt } from "../../../components/Txt";
import { keyPresses } from "../../../device/keyPresses";

const cellWidth = 3 * touchSize + 4;

function shadesOf(alliance: Alliance | undefined, filled: boolean): Shades {
  const rest = filled && alliance ? colors[alliance].deep : colors.surface.rest;
  return { rest, pressed: colors.neutral.pressed, disabled: rest };
}

/** Keys joined into one control. */
export function Cell({
  narrow,
  onKey,
  children,
}: {
  narrow?: boolean;
  onKey?(key: string, at: number): boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      {...(onKey && keyPresses(onKey))}
      style={[styles.cell, narrow && styles.narrow]}
    >
      {children}
    </View>
  );
}

type KeyProps = {
  alliance: Alliance;
  label: string;
  spoken: string;
  on: boolean;
  role?: "checkbox" | "button";
  onPress(): void;
};

/** Filled and ticked when on, so that colour is not the only cue. */
export function Key({
  alliance,
  label,
  spoken,
  on,
  role = "checkbox",
  onPress,
}: KeyProps): ReactNode {
  return (
    <TwoThumbKey
      role={role}
      aria-label={spoken}
      aria-checked={role === "checkbox" ? on : undefined}
      shades={shadesOf(alliance, on)}
      onPress={onPress}
      style={styles.key}
    >
      {on && <Icon name="check" size={14} color={colors.text.white} />}
      <Txt
        kind="label"
        center
        color={on ? colors.text.white : colors[alliance].light}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Txt>
    </TwoThumbKey>
  );
}

type CounterProps = {
  /** Without one the counter is disabled. */
  alliance: Alliance | undefined;
  spoken: string;
  value: number;
  max: number;
  onStep(by: 1 | -1): void;
  onTyped(value: number): void;
  onEnter(): void;
};

const Step = memo(function Step({
  alliance,
  spoken,
  onStep,
  by,
  allowed,
}: Pick<CounterProps, "alliance" | "spoken" | "onStep"> & {
  by: 1 | -1;
  allowed: boolean;
}): ReactNode {
  return (
    <TwoThumbKey
      aria-label={`${spoken}: ${by > 0 ? "add" : "remove"} one`}
      disabled={!alliance || !allowed}
      shades={colors.surface}
      onPress={() => onStep(by)}
      style={styles.key}
    >
      <Icon
        name={by > 0 ? "add" : "remove"}
        color={
          alliance && allowed ? colors[alliance].light : colors.neutral.pressed
        }
      />
    </TwoThumbKey>
  );
});

const stepKeys: Record<string, 1 | -1> = {
  ArrowUp: 1,
  "+": 1,
  ArrowDown: -1,
  "-": -1,
};
/** Digits that are typed this close together make one number. */
const oneNumberMs = 1000;

export function Counter({
  value,
  max,
  onTyped,
  onEnter,
  ...step
}: CounterProps): ReactNode {
  const { alliance, spoken } = step;
  const lastDigitAt = useRef(0);
  function onKey(key: string, at: number): boolean {
    const [by, isDigit] = [stepKeys[key], /^\d$/.test(key)];
    const tens = at - lastDigitAt.current < oneNumberMs ? value : 0;
    lastDigitAt.current = isDigit ? at : 0;
    if (by) step.onStep(by);
    else if (isDigit) onTyped(10 * tens + Number(key));
    else if (key === "Backspace") onTyped(0);
    else return false;
    return true;
  }
  return (
    <Cell onKey={onKey}>
      <Step {...step} by={-1} allowed={value > 0} />
      <TwoThumbKey
        aria-label={`${spoken}: ${value}, enter a number`}
        disabled={!alliance}
        shades={shadesOf(alliance, value > 0)}
        onPress={onEnter}
        style={styles.key}
      >
        <Txt
          kind="heading"
          color={value > 0 ? colors.text.white : colors.text.body}
          maxFontSizeMultiplier={1.5}
        >
          {value}
        </Txt>
      </TwoThumbKey>
      <Step {...step} by={1} allowed={value < max} />
    </Cell>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: cellWidth,
    flexDirection: "row",
    gap: 2,
    borderRadius: radius.control,
    overflow: "hidden",
  },
  narrow: { flexBasis: 2 * touchSize },
  // The cell would clip a focus ring that lay outside its key.
  key: { flex: 1, alignItems: "center", borderRadius: 0, outlineOffset: -3 },
});
