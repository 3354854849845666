import type { Standing } from "@toolbox/rules/standings";
import { ordinal } from "@toolbox/rules/stats";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useLargeText } from "../../../components/useLargeText";
import { figureLines, type Column } from "../columns";

export function Headings({ columns }: { columns: Column[] }): ReactNode {
  if (useLargeText()) return null;
  return (
    <View aria-hidden style={[styles.box, styles.row, styles.headings]}>
      <Txt kind="badge" color={colors.text.body} style={styles.team}>
        Team
      </Txt>
      {columns.map(({ heading }) => (
        <Txt
          key={heading}
          kind="badge"
          center
          color={colors.text.body}
          style={styles.cell}
        >
          {heading}
        </Txt>
      ))}
    </View>
  );
}

type Props = {
  row: Standing;
  name: string;
  isOurs: boolean;
  columns: Column[];
  onOpen(team: number): void;
};

/** With large text there is no room for columns, so each figure gets a line. */
export const StandingRow = memo(function StandingRow({
  row,
  name,
  isOurs,
  columns,
  onOpen,
}: Props): ReactNode {
  const large = useLargeText();
  const title = `${ordinal(row.rank)}: ${row.team} ${name}`.trim();
  const lines = figureLines(row, columns);
  const touch = {
    "aria-label": [title, ...(isOurs ? ["our team"] : []), ...lines].join(", "),
    shades: colors.surface,
    onPress: () => onOpen(row.team),
    style: [
      styles.box,
      large ? styles.lines : styles.row,
      isOurs && styles.ours,
    ],
  };
  if (large)
    return (
      <Touchable {...touch}>
        <Txt kind="control">{title}</Txt>
        <Txt>{lines.join("\n")}</Txt>
      </Touchable>
    );
  return (
    <Touchable {...touch}>
      <Txt kind="control" center color={colors.text.body} style={styles.rank}>
        {row.rank}
      </Txt>
      <View style={styles.team}>
        <Txt kind="control">{row.team}</Txt>
        {name ? (
          <Txt kind="badge" color={colors.text.body} numberOfLines={1}>
            {name}
          </Txt>
        ) : null}
      </View>
      {columns.map(({ heading, cell }) => {
        const [figure = "–", detail] = cell(row);
        return (
          <View key={heading} style={styles.cell}>
            <Txt kind="label" center>
              {figure}
            </Txt>
            {detail && (
              <Txt kind="badge" center color={colors.text.body}>
                {detail}
              </Txt>
            )}
          </View>
        );
      })}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  box: { paddingHorizontal: 4, borderWidth: 2, borderColor: "transparent" },
  row: { flexDirection: "row", alignItems: "center" },
  lines: { paddingHorizontal: 12, paddingVertical: 8 },
  headings: { alignItems: "flex-end" },
  ours: { borderColor: colors.accent.rest },
  rank: { width: 26, marginRight: 4 },
  team: { flex: 1 },
  cell: { width: 60 },
});
