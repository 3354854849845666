import { counted } from "@toolbox/rules/text";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Chips } from "../../../components/Chips";
import { CheckRow, Segments } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import { RowsCard } from "../../../components/RowsCard";
import { ErrorText, Txt } from "../../../components/Txt";
import { ticked } from "../../../editing/ticked";
import type { Column } from "../columns";
import { limitOf, limitWords, type Filter } from "../filters";
import type { PickListState } from "../usePickList";

type FilterProps = {
  column: Column;
  filter: Filter | undefined;
  onChange(filter: Filter): void;
};

function TypedFilter({
  column,
  filter = "",
  onChange,
}: FilterProps): ReactNode {
  const isNumber = column.kind === "number";
  const typed = String(filter);
  const words = isNumber ? limitWords(column) : "contains";
  const isWrong = isNumber && typed.trim() && Number.isNaN(limitOf(typed));
  return (
    <View>
      <Row>
        <Txt kind="label" style={styles.fill}>
          {column.label} <Txt>{words}</Txt>
        </Txt>
        <Field
          label={`${column.label} ${words}`}
          hideLabel
          // A dialog is redrawn a moment after its caller, which would move the cursor of a controlled field.
          defaultValue={typed}
          keyboardType={isNumber ? "decimal-pad" : "default"}
          maxLength={40}
          maxFontSizeMultiplier={1.3}
          onChangeText={onChange}
          style={isNumber ? styles.number : styles.fill}
        />
      </Row>
      <ErrorText>
        {isWrong ? "Type a number, such as 40 or 1.5." : undefined}
      </ErrorText>
    </View>
  );
}

function TickedFilter({
  column,
  filter = [],
  onChange,
}: FilterProps): ReactNode {
  const chosen = [filter].flat();
  const { label, options = ["Yes", "No"] } = column;
  const offered = [...new Set([...options, ...chosen])];
  if (offered.length === 0) return null;
  return (
    <View style={styles.question}>
      <Txt kind="label">{label}</Txt>
      <Chips
        label={label}
        options={offered}
        chosen={chosen}
        spokenOf={(option) => `${label}: ${option}`}
        onChange={(option, on) => onChange(ticked(chosen, option, on))}
      />
    </View>
  );
}

function FilterControls({ list }: { list: PickListState }): ReactNode {
  const { columns, view, changeView } = list;
  const [showsAll, setShowsAll] = useState(false);
  const control = (column: Column): ReactNode => {
    const { key, kind } = column;
    const Control =
      kind === "number" || kind === "text" ? TypedFilter : TickedFilter;
    return (
      <Control
        key={key}
        column={column}
        filter={view.filters[key]}
        onChange={(filter) =>
          changeView({ filters: { ...view.filters, [key]: filter } })
        }
      />
    );
  };
  return (
    <>
      <CheckRow
        label="Only free teams"
        checked={view.onlyFree}
        onChange={(onlyFree) => changeView({ onlyFree })}
      />
      {columns
        .filter(
          ({ key, isPitAnswer }) =>
            !isPitAnswer &&
            (showsAll || view.columns.includes(key) || key in view.filters),
        )
        .map(control)}
      {!showsAll && (
        <Button
          variant="plain"
          label="More figures"
          onPress={() => setShowsAll(true)}
        />
      )}
      {columns.filter(({ isPitAnswer }) => isPitAnswer).map(control)}
    </>
  );
}

type Props = { list: PickListState; onClose(): void };

/** The list's filters and columns. Each change shows at once, and stays on this phone. */
export function ViewDialog({ list, onClose }: Props): ReactNode {
  const { columns, view, ranked = [], changeView } = list;
  const [part, setPart] = useState("Filters");
  return (
    <Dialog
      title="Filters and columns"
      onClose={onClose}
      actions={
        <Button
          variant="accent"
          label={`Show ${counted(ranked.length, "team")}`}
          onPress={onClose}
        />
      }
    >
      <Segments
        label="Part"
        hideLabel
        options={["Filters", "Columns"].map((value) => ({
          value,
          label: value,
        }))}
        value={part}
        onChange={setPart}
      />
      {part === "Filters" ? (
        <FilterControls list={list} />
      ) : (
        <RowsCard>
          {columns.map(({ key, label, isPitAnswer }) => (
            <CheckRow
              key={key}
              label={label}
              detail={isPitAnswer ? "Pit answer" : undefined}
              checked={view.columns.includes(key)}
              onChange={(on) =>
                changeView({
                  tab: "ranking",
                  columns: on
                    ? [...view.columns, key]
                    : view.columns.filter((other) => other !== key),
                })
              }
            />
          ))}
        </RowsCard>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  number: { width: 84 },
  question: { gap: space.label },
});
