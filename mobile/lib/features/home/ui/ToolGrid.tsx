import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../colors";
import { Icon, type IconName } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useLargeText } from "../../../components/useLargeText";
import type { Opening, Place } from "../places";

const tools: [label: string, icon: IconName, place: Place][] = [
  ["Calculator", "calculate", "calculator"],
  ["Teams", "groups", "teams"],
  ["Alliance", "trophy", "alliance"],
  ["Timer", "timer", "timer"],
  ["Draw pad", "draw", "plans"],
  ["Schedule", "calendar_month", "schedule"],
  ["Hand over", "qr_code", "handover"],
  ["Documents", "description", "documents"],
  ["News", "newspaper", "news"],
];

export function ToolGrid({ onOpen }: Opening): ReactNode {
  const flexBasis = useLargeText() ? "45%" : "30%";
  // On a tall screen the tiles grow, which also brings them nearer the thumb.
  const minHeight = Math.min(useBreakpoint().height / 7.2, 140);
  return (
    <View style={styles.grid}>
      {tools.map(([label, icon, place]) => (
        <Touchable
          key={place}
          shades={colors.surface}
          onPress={() => onOpen(place)}
          style={[styles.tool, { flexBasis, minHeight }]}
        >
          <Icon name={icon} size={30} color={colors.accent.rest} />
          <Txt kind="label" center>
            {label}
          </Txt>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.buttons },
  tool: {
    flexGrow: 1,
    alignItems: "center",
    gap: 4,
    paddingVertical: 16,
    borderRadius: radius.card,
  },
});
