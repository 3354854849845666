import { alliances, type Alliance } from "@toolbox/rules/records";
import { allianceNames, worthOf, type SheetRow } from "@toolbox/rules/scoring";
import type { ScoringElement } from "@toolbox/rules/season";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useLargeText } from "../../../components/useLargeText";
import { useDraftState } from "../../../editing/useDraft";
import { Cell, Key } from "./controls";
import {
  Choice,
  ElementCounter,
  spokenName,
  Toggle,
  type ElementProps,
  type RowProps,
} from "./elementControls";

/** Red, the name and its points, blue. With large text the name moves above the controls. */
function Line({
  element,
  label = element.label,
  rowHeight,
  onHelp,
  side,
  middle,
}: ElementProps & {
  label?: string;
  side(alliance: Alliance): ReactNode;
  middle?: ReactNode;
}): ReactNode {
  const { width } = useBreakpoint();
  const largeText = useLargeText();
  const above = middle !== undefined || largeText || width < 350;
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
      <View
        style={[styles.line, { minHeight: rowHeight }, above && styles.apart]}
      >
        {side("red")}
        {above ? middle : name}
        {side("blue")}
      </View>
    </View>
  );
}

function Single(props: ElementProps): ReactNode {
  const { draft, element } = props;
  function side(alliance: Alliance): ReactNode {
    const shared = { alliance, spoken: spokenName(alliance, element) };
    if (element.kind === "count")
      return <ElementCounter {...props} {...shared} />;
    return (
      <Cell narrow={element.exclusive}>
        {element.kind === "choice" ? (
          <Choice {...props} alliance={alliance} />
        ) : (
          <Toggle
            {...shared}
            draft={draft}
            elements={[element]}
            label={allianceNames[alliance]}
          />
        )}
      </Cell>
    );
  }
  return <Line {...props} side={side} />;
}

/** A count that one alliance holds: an owner key on each side of one counter. */
function Owned(props: ElementProps): ReactNode {
  const { draft, element, onEnter } = props;
  const owner = useDraftState(draft, ({ columns }) =>
    alliances.find((alliance) => columns[alliance][element.key]),
  );
  const side = (alliance: Alliance): ReactNode => (
    <Cell narrow>
      <Key
        alliance={alliance}
        label={`${allianceNames[alliance]} owns`}
        spoken={`${allianceNames[alliance]} owns ${element.label}`}
        on={owner === alliance}
        onPress={() =>
          owner
            ? draft.set(alliance, {
                [element.key]:
                  owner === alliance
                    ? 0
                    : (draft.read().columns[owner][element.key] ?? 0),
              })
            : onEnter({ alliance, element })
        }
      />
    </Cell>
  );
  const counter = (
    <ElementCounter {...props} alliance={owner} spoken={element.label} />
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
    ): ReactNode => (
      <Toggle
        key={label}
        draft={props.draft}
        elements={elements}
        alliance={alliance}
        label={label}
        spoken={spokenName(alliance, props.element, name)}
      />
    );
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

export const ElementRow = memo(function ElementRow({
  row,
  ...shared
}: RowProps & { row: SheetRow }): ReactNode {
  const [first] = row.elements;
  const alike = row.elements.every(
    ({ kind, points, exclusive }) =>
      kind === "toggle" && points === first?.points && !exclusive,
  );
  if (first && alike && row.elements.length === 2)
    return <Pair {...shared} row={row} element={first} />;
  const lines = row.elements.map((element) =>
    element.exclusive && element.kind === "count" ? (
      <Owned key={element.key} {...shared} element={element} />
    ) : (
      <Single key={element.key} {...shared} element={element} />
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
});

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
