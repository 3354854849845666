import { alliances, type Alliance } from "@toolbox/rules/records";
import {
  allianceNames,
  maxOf,
  optionsOf,
  sectionNames,
  worthOf,
  type Columns,
  type Counts,
  type SheetRow,
} from "@toolbox/rules/scoring";
import type { ScoringElement } from "@toolbox/rules/season";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors } from "../../colors";
import { Touchable } from "../../components/Touchable";
import { Txt } from "../../components/Txt";
import { useTextScale } from "../../device/textScale";
import { Cell, Counter, Key } from "./controls";

export type Target = { alliance: Alliance; element: ScoringElement };
export type RowActions = {
  columns: Columns;
  onSet(alliance: Alliance, values: Counts): void;
  onEnter(target: Target): void;
  onHelp(element: ScoringElement): void;
};
type ElementProps = RowActions & { element: ScoringElement };

function spokenName(
  alliance: Alliance,
  { period, label }: ScoringElement,
  name = label,
): string {
  return `${allianceNames[alliance]} ${sectionNames[period]} ${name}`;
}

/** Red, the name and its points, blue. With large text the name moves above the controls. */
function Line({
  element,
  label = element.label,
  onHelp,
  side,
  middle,
}: ElementProps & {
  label?: string;
  side(alliance: Alliance): ReactNode;
  middle?: ReactNode;
}): ReactNode {
  const { width } = useWindowDimensions();
  const fontScale = useTextScale();
  const above = middle !== undefined || fontScale > 1.2 || width < 350;
  const name = (
    <Touchable
      aria-label={`${label}, ${worthOf(element)}. Explain`}
      onPress={() => onHelp(element)}
      style={!above && styles.name}
    >
      <Txt kind="label" center style={!above && styles.tight}>
        {label}
      </Txt>
      <Txt kind="badge" center color={colors.text.placeholder}>
        {worthOf(element)}
      </Txt>
    </Touchable>
  );
  return (
    <View>
      {above && name}
      <View style={[styles.line, above && styles.apart]}>
        {side("red")}
        {above ? middle : name}
        {side("blue")}
      </View>
    </View>
  );
}

function Single(props: ElementProps): ReactNode {
  const { element, columns, onSet, onEnter } = props;
  function side(alliance: Alliance): ReactNode {
    const value = columns[alliance][element.key] ?? 0;
    const shared = { alliance, spoken: spokenName(alliance, element) };
    const set = (next: number): void =>
      onSet(alliance, { [element.key]: next });
    const enter = (): void => onEnter({ alliance, element });
    if (element.kind === "count")
      return (
        <Counter
          {...shared}
          value={value}
          max={maxOf(element)}
          onChange={set}
          onEnter={enter}
        />
      );
    const option = optionsOf(element)[value];
    return (
      <Cell narrow={element.exclusive}>
        {option === undefined ? (
          <Key
            {...shared}
            label={allianceNames[alliance]}
            on={value > 0}
            onPress={() => set(1 - value)}
          />
        ) : (
          <Key
            alliance={alliance}
            role="button"
            spoken={`${shared.spoken}: ${option}, choose`}
            label={option}
            on={value > 0}
            onPress={enter}
          />
        )}
      </Cell>
    );
  }
  return <Line {...props} side={side} />;
}

/** A count that one alliance holds: an owner key on each side of one counter. */
function Owned(props: ElementProps): ReactNode {
  const { element, columns, onSet, onEnter } = props;
  const owner = alliances.find((alliance) => columns[alliance][element.key]);
  const value = owner ? (columns[owner][element.key] ?? 0) : 0;
  const side = (alliance: Alliance): ReactNode => (
    <Cell narrow>
      <Key
        alliance={alliance}
        label={`${allianceNames[alliance]} owns`}
        spoken={`${allianceNames[alliance]} owns ${element.label}`}
        on={owner === alliance}
        onPress={() =>
          owner
            ? onSet(alliance, {
                [element.key]: owner === alliance ? 0 : value,
              })
            : onEnter({ alliance, element })
        }
      />
    </Cell>
  );
  const counter = (
    <Counter
      alliance={owner}
      spoken={element.label}
      value={value}
      max={maxOf(element)}
      onChange={(next) => owner && onSet(owner, { [element.key]: next })}
      onEnter={() => owner && onEnter({ alliance: owner, element })}
    />
  );
  return <Line {...props} side={side} middle={counter} />;
}

/** The same toggle for two robots, with one key for both. */
function Pair({ row, ...props }: ElementProps & { row: SheetRow }): ReactNode {
  function side(alliance: Alliance): ReactNode {
    const key = (
      label: string,
      name: string,
      elements: ScoringElement[],
    ): ReactNode => {
      const on = elements.every(
        (element) => props.columns[alliance][element.key],
      );
      const values = Object.fromEntries(
        elements.map((element) => [element.key, on ? 0 : 1]),
      );
      return (
        <Key
          key={label}
          alliance={alliance}
          label={label}
          spoken={spokenName(alliance, props.element, name)}
          on={on}
          onPress={() => props.onSet(alliance, values)}
        />
      );
    };
    return (
      <Cell>
        {row.elements.map((element, index) =>
          key(String(index + 1), element.label, [element]),
        )}
        {key("Both", `${row.label}, both`, row.elements)}
      </Cell>
    );
  }
  return <Line {...props} label={row.label} side={side} />;
}

export function ElementRow({
  row,
  ...actions
}: RowActions & { row: SheetRow }): ReactNode {
  const [first] = row.elements;
  const alike = row.elements.every(
    ({ kind, points, exclusive }) =>
      kind === "toggle" && points === first?.points && !exclusive,
  );
  if (first && alike && row.elements.length === 2)
    return <Pair {...actions} row={row} element={first} />;
  const lines = row.elements.map((element) =>
    element.exclusive && element.kind === "count" ? (
      <Owned key={element.key} {...actions} element={element} />
    ) : (
      <Single key={element.key} {...actions} element={element} />
    ),
  );
  if (lines.length === 1 || !first?.exclusive) return lines;
  return (
    <View role="group" aria-label={row.label} style={styles.shared}>
      <Txt kind="control" center>
        {row.label}
      </Txt>
      {lines}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 2 },
  apart: { gap: 6 },
  name: { flexGrow: 100, flexBasis: 0, maxWidth: 200 },
  tight: { lineHeight: 17 },
  shared: {
    gap: 4,
    paddingVertical: 8,
    borderTopWidth: 2,
    borderColor: colors.neutral.rest,
  },
});
