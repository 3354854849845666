import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useCompetition } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { StatusPill } from "../../syncStatus";
import type { Opening } from "../places";

export function HomeHeader({ onOpen }: Opening): ReactNode {
  const { workspace } = useWorkspace();
  const competition = useCompetition();
  const { width } = useBreakpoint();
  return (
    <>
      <LinearGradient
        colors={[`${colors.accent.rest}30`, `${colors.accent.rest}00`]}
        style={[styles.wash, { width }]}
      />
      <Row style={styles.bar}>
        <IconButton
          icon="history"
          label="Entries"
          onPress={() => onOpen("entries")}
        />
        <StatusPill onPress={() => onOpen("sync")} />
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => onOpen("settings")}
        />
      </Row>
      <Touchable onPress={() => onOpen("competition")}>
        <Txt
          kind="title"
          numberOfLines={2}
        >{`${workspace.teamNumber} ${workspace.teamName}`}</Txt>
        <Row style={styles.competition}>
          <Txt kind="label" color={colors.accent.rest} style={styles.name}>
            {competition?.name ?? "Choose a competition"}
          </Txt>
          <Icon name="chevron_right" size={20} color={colors.accent.rest} />
        </Row>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  wash: {
    position: "absolute",
    top: 0,
    alignSelf: "center",
    height: 260,
    pointerEvents: "none",
  },
  bar: { justifyContent: "space-between" },
  competition: { gap: 0 },
  name: { flexShrink: 1 },
});
