import { use, type ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, touchSize } from "../colors";
import { AboveKeyboard } from "../device/keyboard";
import { IconButton } from "./Button";
import { Empty } from "./Card";
import { headerLook, Pane, type PaneProps } from "./Pane";
import { BackAction } from "./screenContext";
import { useRoomForUndo } from "./Toast";
import { Txt } from "./Txt";
import { useBreakpoint } from "./useBreakpoint";

type HeaderProps = {
  /** Without a title there is no header. */
  title?: string;
  subtitle?: string;
  onBack?(): void;
  right?: ReactNode;
};
type Panes = {
  pane: ReactNode;
  /** A second pane, at the right. Only a wide screen shows it. */
  beside?: ReactNode;
};

function SideBySide({ pane, beside }: Panes): ReactNode {
  const { wide } = useBreakpoint();
  return (
    <View style={styles.panes}>
      <View style={styles.fill}>{pane}</View>
      {wide && beside ? <View style={styles.beside}>{beside}</View> : null}
    </View>
  );
}

const oneLine = { center: true, numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

/** Back, the title and an action. A `Screen` with a title draws it by itself. */
export function TitleBar({
  title,
  subtitle,
  onBack,
  right,
}: HeaderProps): ReactNode {
  const back = use(BackAction);
  const room = useRoomForUndo();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon="arrow_back_ios_new"
          label="Back"
          size={20}
          onPress={onBack ?? back}
        />
      </View>
      <View style={styles.title}>
        <Txt
          {...oneLine}
          kind="heading"
          role="heading"
          style={!!subtitle && styles.overSubtitle}
        >
          {title}
        </Txt>
        {subtitle ? (
          <Txt {...oneLine} kind="badge" color={colors.text.body}>
            {subtitle}
          </Txt>
        ) : null}
      </View>
      <View style={[styles.side, styles.right, room]}>{right}</View>
    </View>
  );
}

/** A route's frame. Give it a feature's `pane`, or children and whatever else a `Pane` takes. */
export function Screen({
  title,
  subtitle,
  onBack,
  right,
  ...body
}: HeaderProps & (Panes | PaneProps)): ReactNode {
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View
      style={[
        styles.page,
        { paddingBottom: insets.bottom, paddingTop: title ? 0 : insets.top },
      ]}
    >
      {title ? (
        <View style={[headerLook, sides, { paddingTop: insets.top }]}>
          <TitleBar
            title={title}
            subtitle={subtitle}
            onBack={onBack}
            right={right}
          />
        </View>
      ) : null}
      <AboveKeyboard style={[styles.fill, sides]}>
        {"pane" in body ? <SideBySide {...body} /> : <Pane {...body} />}
      </AboveKeyboard>
    </View>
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
  panes: { flex: 1, flexDirection: "row" },
  beside: { flex: 1, borderLeftWidth: 2, borderLeftColor: colors.neutral.rest },
  bar: { flexDirection: "row", alignItems: "center", padding: 4 },
  side: {
    flexGrow: 1,
    // Equal sides centre the title. A phone has no "auto" minimum, so a long title would cover the buttons.
    ...Platform.select<ViewStyle>({
      web: { flexBasis: 0, minWidth: "auto" },
      default: { minWidth: touchSize },
    }),
    minHeight: touchSize,
    flexDirection: "row",
  },
  right: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
  overSubtitle: { lineHeight: 25 },
});
