import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { Row } from "../../../components/Card";
import { Field } from "../../../components/Field";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { ErrorText, Txt } from "../../../components/Txt";

type Props = {
  label: string;
  text: string;
  error: string | undefined;
  onStep(by: 1 | -1): void;
  onType(text: string): void;
};

/** A number that is tapped up and down. A large or fractional one can be typed. */
export function Stepper({
  label,
  text,
  error,
  onStep,
  onType,
}: Props): ReactNode {
  const key = (by: 1 | -1): ReactNode => (
    <Touchable
      aria-label={`${label}: ${by > 0 ? "add" : "remove"} one`}
      shades={colors.neutral}
      onPress={() => onStep(by)}
      style={styles.key}
    >
      <Icon name={by > 0 ? "add" : "remove"} />
    </Touchable>
  );
  return (
    <View style={styles.field}>
      <Row style={styles.line}>
        <Txt kind="label" style={styles.label}>
          {label}
        </Txt>
        <Row style={styles.field}>
          {key(-1)}
          <Field
            label={label}
            hideLabel
            inputMode="decimal"
            maxFontSizeMultiplier={1.4}
            value={text}
            onChangeText={onType}
            style={styles.number}
          />
          {key(1)}
        </Row>
      </Row>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.label },
  line: { flexWrap: "wrap" },
  label: { flexGrow: 1, flexShrink: 1 },
  number: { width: 72 },
  key: { width: 52, alignSelf: "stretch", alignItems: "center" },
});
