import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../colors";
import { CheckRow, type Option } from "./Choices";
import { Dialog } from "./Dialog";
import { Icon } from "./Icon";
import { RowsCard } from "./RowsCard";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

type Props<Value> = {
  label: string;
  hideLabel?: boolean;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Follows the chosen option on the button. */
  suffix?: string;
  /** Shown over the options. */
  children?: ReactNode;
};

/** A choice that has no room to show its options: a small button that lists them in a dialog. */
export function Picker<Value>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  suffix = "",
  children,
}: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const chosen = `${options.find((one) => one.value === value)?.label}${suffix}`;
  return (
    <>
      <Touchable
        aria-label={`${label}: ${chosen}`}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Txt
          kind="label"
          color={colors.accent.rest}
          maxFontSizeMultiplier={1.4}
          style={styles.words}
        >
          {hideLabel ? chosen : `${label}: ${chosen}`}
        </Txt>
        <Icon name="keyboard_arrow_down" size={20} color={colors.accent.rest} />
      </Touchable>
      {open && (
        <Dialog title={label} onClose={close} dismiss="Close">
          {children}
          <RowsCard>
            {options.map((option, index) => (
              <CheckRow
                key={index}
                role="radio"
                label={option.label}
                checked={option.value === value}
                onChange={() => {
                  onChange(option.value);
                  close();
                }}
              />
            ))}
          </RowsCard>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    paddingLeft: 8,
    paddingRight: 4,
  },
  words: { flexShrink: 1 },
});
