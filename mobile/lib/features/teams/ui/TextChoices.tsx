import { hasChoice, withChoice, withoutChoices } from "@toolbox/rules/pits";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Chips } from "../../../components/Chips";
import { Segments } from "../../../components/Choices";
import { FormField } from "../../../components/FormField";
import { Txt } from "../../../components/Txt";
import type { DraftForm } from "../../../editing/useDraftForm";
import { fieldLabels, type PitDraft, type PitValues } from "../pitForm";

type Props = {
  draft: PitDraft;
  form: DraftForm<PitValues>;
  name: "drivetrain" | "sizeInches" | "autoNotes";
  choices: readonly string[];
  /** Lets several choices be on, or else this one alone. */
  none?: string;
};

/** One of the record's texts, filled by taps. Its box opens for anything that the choices don't cover. */
export function TextChoices({
  draft,
  form,
  name,
  choices,
  none,
}: Props): ReactNode {
  const label = fieldLabels[name];
  const options = choices.concat(none ?? []);
  const text = form.values[name];
  const chosen = options.filter((option) => hasChoice(text, option));
  const hasMore =
    withoutChoices(text, options) !== "" || (!none && chosen.length > 1);
  const [box, setBox] = useState<"needed" | "asked">();
  if (hasMore && !box) setBox("needed");

  function choose(option: string, on: boolean): void {
    const ruledOut = none && option !== none ? [none] : options;
    const rest = withoutChoices(draft.read().values[name], on ? ruledOut : []);
    draft.edit({ [name]: withChoice(rest, options, option, on) });
  }

  return (
    <View style={styles.field}>
      <Txt kind="label">{label}</Txt>
      <Row style={styles.line}>
        <View style={styles.fill}>
          {none ? (
            <Chips {...{ label, options, chosen }} onChange={choose} />
          ) : (
            <Segments
              label={label}
              hideLabel
              options={options.map((value) => ({ value, label: value }))}
              value={chosen[0]}
              onChange={(option) => choose(option, option !== chosen[0])}
            />
          )}
        </View>
        <IconButton
          icon="edit"
          size={20}
          color={colors.text.body}
          label={`${label}: type your own words`}
          disabled={box !== undefined}
          onPress={() => setBox("asked")}
        />
      </Row>
      {box && (
        <FormField
          control={form.control}
          name={name}
          label={`${label}, in words`}
          hideLabel
          multiline={none !== undefined}
          autoFocus={box === "asked"}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.label },
  line: { alignItems: "flex-start", gap: 2 },
  fill: { flex: 1 },
});
