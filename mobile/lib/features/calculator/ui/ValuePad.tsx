import {
  allianceNames,
  maxOf,
  optionsOf,
  pointsFor,
} from "@toolbox/rules/scoring";
import { parseWholeNumber } from "@toolbox/rules/typed";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import type { Target } from "./elementControls";

type Props = Target & {
  value: number;
  onPick(value: number): void;
  onClose(): void;
};

/** One tap picks a digit or an option; a larger number is typed. */
export function ValuePad({
  alliance,
  element,
  value,
  onPick,
  onClose,
}: Props): ReactNode {
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const [max, options] = [maxOf(element), optionsOf(element)];
  const variant = (option: number): "accent" | "neutral" =>
    option === value ? "accent" : "neutral";
  function submit(): void {
    const typed = parseWholeNumber(text);
    if (typed <= max) onPick(typed);
    else setError(`Type a whole number from 0 to ${max}.`);
  }
  return (
    <Dialog
      title={`${allianceNames[alliance]} · ${element.label}`}
      onClose={onClose}
      dismiss="Cancel"
      actions={
        text !== "" && <Button variant="accent" label="Set" onPress={submit} />
      }
    >
      {options.map((label, index) => (
        <Button
          key={label}
          label={`${label} · ${pointsFor(element, index)}`}
          variant={variant(index)}
          onPress={() => onPick(index)}
        />
      ))}
      {element.kind === "count" && (
        <View style={styles.digits}>
          {[1, 2, 3, 4, 5, 6, 7, 8, 9, 0]
            .filter((digit) => digit <= max)
            .map((digit) => (
              <Button
                key={digit}
                label={String(digit)}
                variant={variant(digit)}
                onPress={() => onPick(digit)}
                style={styles.digit}
              />
            ))}
        </View>
      )}
      {element.kind === "count" && max > 9 && (
        <Field
          label="10 or more"
          inputMode="numeric"
          value={text}
          error={error}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  digits: { flexDirection: "row", flexWrap: "wrap", gap: space.label },
  digit: { flexGrow: 1, flexBasis: "30%" },
});
