import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radius, space, widths } from "../colors";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

type Box = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function Card({
  heading,
  children,
  style,
}: Box & { heading?: string }): ReactNode {
  return (
    <View style={styles.group}>
      {heading ? (
        <Txt kind="heading" role="heading">
          {heading}
        </Txt>
      ) : null}
      <View style={[styles.card, style]}>{children}</View>
    </View>
  );
}

/** Children side by side. */
export function Row({ children, style }: Box): ReactNode {
  return <View style={[styles.row, style]}>{children}</View>;
}

type RowProps = {
  title: string;
  detail?: string;
  unsent?: boolean;
  /** Something that waits for the user, such as unsaved changes. */
  warning?: string;
  dim?: boolean;
  /** It leads to deleting something. */
  destructive?: boolean;
  /** Its content is in the pane beside the list. */
  selected?: boolean;
  left?: ReactNode;
  right?: ReactNode;
  onPress(): void;
};

export function ListRow({
  title,
  detail,
  unsent,
  warning,
  dim,
  destructive,
  selected,
  left,
  right,
  onPress,
}: RowProps): ReactNode {
  const faint = dim ? colors.text.placeholder : undefined;
  const danger = destructive ? colors.text.error : undefined;
  return (
    <Touchable
      shades={selected ? colors.neutral : colors.surface}
      onPress={() => onPress()}
      style={[styles.row, styles.listRow]}
    >
      {left ?? (destructive && <Icon name="delete" color={danger} />)}
      <View style={styles.words}>
        <Txt kind="control" color={danger ?? faint}>
          {title}
        </Txt>
        {detail ? <Txt color={faint}>{detail}</Txt> : null}
        {warning ? <Txt color={colors.stale}>{warning}</Txt> : null}
      </View>
      {unsent && (
        <View accessible role="img" aria-label="Not yet sent">
          <Icon name="cloud_upload" size={20} color={colors.stale} />
        </View>
      )}
      {right}
      <Icon name="chevron_right" color={danger} />
    </Touchable>
  );
}

export function Badge({
  label,
  alliance,
}: {
  label: string;
  alliance?: "red" | "blue";
}): ReactNode {
  return (
    <View
      style={[
        styles.badge,
        {
          backgroundColor: alliance
            ? colors[alliance].deep
            : colors.neutral.rest,
        },
      ]}
    >
      <Txt kind="badge">{label}</Txt>
    </View>
  );
}

/** An empty list, a missing record or a failure, with what to do next as its children. */
export function Empty({
  icon = "info",
  title,
  hint,
  children,
}: {
  icon?: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={48} color={colors.text.placeholder} />
      <Txt kind="heading" center>
        {title}
      </Txt>
      {hint ? (
        <Txt center style={styles.hint}>
          {hint}
        </Txt>
      ) : null}
      {children ? <View style={styles.steps}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.label },
  card: {
    backgroundColor: colors.surface.rest,
    borderRadius: radius.card,
    padding: 14,
    gap: space.buttons,
  },
  row: { flexDirection: "row", alignItems: "center", gap: space.buttons },
  listRow: { paddingVertical: 10, paddingLeft: 14, paddingRight: 8 },
  words: { flex: 1 },
  badge: {
    borderRadius: radius.badge,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  empty: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.buttons,
    paddingVertical: space.pageY,
  },
  hint: { maxWidth: widths.main },
  steps: { maxWidth: "100%", marginTop: 4, gap: space.buttons },
});
