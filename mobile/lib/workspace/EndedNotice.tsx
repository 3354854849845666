import { use, useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { colors, space } from "../colors";
import { InFront } from "../components/screenContext";
import { Txt } from "../components/Txt";
import type { Ended } from "../sync/types";
import { useOpenState } from "./sessionStore";

const reasons: Record<Ended, string> = {
  not_member: "You were removed from the team.",
  workspace_deleted: "The team's workspace is gone.",
  membership_lost: "The server no longer lists you in this team.",
};

/** Puts a line under a screen once the user's access has ended, so that nobody scouts on unaware. */
export function EndedNotice({ children }: { children: ReactNode }): ReactNode {
  const ended = useOpenState((state) => state.ended);
  const inFront = use(InFront);
  const insets = useSafeAreaInsets();
  // The line keeps clear of the home bar, so the screen above it need not.
  const above = useMemo(
    () => (ended ? { ...insets, bottom: 0 } : insets),
    [ended, insets],
  );
  return (
    <>
      <SafeAreaInsetsContext value={above}>{children}</SafeAreaInsetsContext>
      {ended && inFront && (
        <View
          role="status"
          aria-live="polite"
          style={[styles.line, { paddingBottom: insets.bottom + space.label }]}
        >
          <Txt kind="label" center maxFontSizeMultiplier={1.3}>
            {`${reasons[ended]} What you save stays on this phone.`}
          </Txt>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingTop: space.label,
    paddingHorizontal: space.pageX,
    backgroundColor: colors.danger.disabled,
  },
});
