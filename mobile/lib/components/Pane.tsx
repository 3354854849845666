import type { ReactNode, Ref } from "react";
import { FlatList, StyleSheet, View, type FlatListProps } from "react-native";
import { colors, space, widths } from "../colors";
import { FormScroll } from "../device/keyboard";

export type PaneProps = {
  /** Pinned under the screen's title, such as a search box. */
  top?: ReactNode;
  /** Pinned under the thumb. */
  footer?: ReactNode;
  width?: keyof typeof widths;
  /** False hands the children the whole body, with no padding. */
  scroll?: boolean;
  children: ReactNode;
};

const rule = 2;

/** The look of a screen's header, which a pane's `top` continues. */
export const headerLook = {
  backgroundColor: colors.surface.rest,
  borderBottomWidth: rule,
  borderBottomColor: colors.neutral.rest,
};

/** What a feature shows. It fills the space that a `Screen` gives it, and scrolls by itself. */
export function Pane({
  top,
  footer,
  width = "form",
  scroll = true,
  children,
}: PaneProps): ReactNode {
  const column = [styles.column, { maxWidth: widths[width] }];
  return (
    <View style={styles.fill}>
      {top ? (
        <View style={styles.header}>
          <View style={[column, styles.top]}>{top}</View>
        </View>
      ) : null}
      {scroll ? (
        <FormScroll
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content]}
        >
          {children}
        </FormScroll>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

export type ListPaneProps<Item> = Pick<PaneProps, "top" | "footer"> & {
  list: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> };
};

/** A pane whose body is one virtualised list of rows. */
export function ListPane<Item>({
  list,
  ...pane
}: ListPaneProps<Item>): ReactNode {
  return (
    <Pane {...pane} width="list" scroll={false}>
      <FlatList
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content, styles.list]}
        {...list}
      />
    </Pane>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // It hides the header's own rule, so that the two read as one.
  header: { ...headerLook, marginTop: -rule },
  top: { paddingHorizontal: 14, paddingBottom: 12, gap: space.buttons },
  column: { width: "100%", alignSelf: "center" },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.pageX,
    paddingVertical: space.pageY,
    gap: space.groups,
  },
  list: { maxWidth: widths.list, gap: space.label },
  footer: {
    paddingHorizontal: space.pageX,
    paddingTop: space.label,
    paddingBottom: space.pageY,
    gap: space.buttons,
  },
});
