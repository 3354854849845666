import { router } from "expo-router";
import type { ReactNode } from "react";
import { FlatList, StyleSheet, View, type FlatListProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, space, touchSize, widths } from "../colors";
import { AboveKeyboard, FormScroll } from "../device/keyboard";
import { IconButton } from "./Button";
import { Empty } from "./Card";
import { Txt } from "./Txt";

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

type Props = {
  /** Without a title there is no header. */
  title?: string;
  onBack?(): void;
  right?: ReactNode;
  /** Under the title, such as a search box. */
  below?: ReactNode;
  /** Pinned under the thumb. */
  footer?: ReactNode;
  width?: keyof typeof widths;
  /** False hands the children the whole body, with no padding. */
  scroll?: boolean;
  children: ReactNode;
};

export function Screen({
  title,
  onBack = goBack,
  right,
  below,
  footer,
  width = "form",
  scroll = true,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const column = [styles.column, { maxWidth: widths[width] }];
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View
      style={[
        styles.page,
        { paddingBottom: insets.bottom, paddingTop: title ? 0 : insets.top },
      ]}
    >
      {title ? (
        <View style={[styles.header, sides, { paddingTop: insets.top }]}>
          <View style={styles.bar}>
            <View style={styles.side}>
              <IconButton
                icon="arrow_back_ios_new"
                label="Back"
                size={20}
                onPress={onBack}
              />
            </View>
            <Txt
              kind="heading"
              role="heading"
              center
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Txt>
            <View style={[styles.side, styles.right]}>{right}</View>
          </View>
          {below ? <View style={[column, styles.below]}>{below}</View> : null}
        </View>
      ) : null}
      <AboveKeyboard style={[styles.fill, sides]}>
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
      </AboveKeyboard>
    </View>
  );
}

/** A screen whose body is one virtualised list of rows. */
export function ListScreen<Item>({
  list,
  ...screen
}: Omit<Props, "children" | "scroll"> & {
  list: FlatListProps<Item>;
}): ReactNode {
  return (
    <Screen width="list" {...screen} scroll={false}>
      <FlatList
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content, styles.list]}
        {...list}
      />
    </Screen>
  );
}

export function NotFound({ what }: { what: string }): ReactNode {
  return (
    <Screen title="Not found">
      <Empty
        icon="search"
        title={`This ${what} isn't here`}
        hint="It may have been deleted, or not reached this phone yet."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: {
    backgroundColor: colors.surface.rest,
    borderBottomWidth: 2,
    borderBottomColor: colors.neutral.rest,
  },
  bar: { flexDirection: "row", alignItems: "center", padding: 4 },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: "auto",
    minHeight: touchSize,
    flexDirection: "row",
  },
  right: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
  below: { paddingHorizontal: 14, paddingBottom: 12, gap: space.buttons },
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
