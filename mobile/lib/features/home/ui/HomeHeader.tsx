import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useHomeSummary } from "../summary";
import type { Opening } from "../tools";
import { StatusPill } from "./laterParts";

export const TopBar = memo(function TopBar({ onOpen }: Opening): ReactNode {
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
    </>
  );
});

/** At a competition its name comes first, and on other days the team's. */
export function Title({
  atCompetition,
  onOpen,
}: Opening & { atCompetition: boolean }): ReactNode {
  const { team = "", competition, ours } = useHomeSummary() ?? {};
  const { short, wide } = useBreakpoint();
  const here = atCompetition ? competition : undefined;
  const title = here?.name ?? team;
  const line = {
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.4,
    style: styles.name,
  };
  const chevron = (
    <Icon name="chevron_right" size={20} color={colors.accent.rest} />
  );
  return (
    <Row style={styles.title}>
      <Touchable onPress={() => onOpen("competition")} style={styles.names}>
        <Row style={styles.line}>
          <Txt
            kind={
              short || title.length > (wide ? 22 : 15) ? "heading" : "title"
            }
            {...line}
          >
            {title}
          </Txt>
          {here && chevron}
        </Row>
        {here ? (
          <Row style={styles.line}>
            <Txt {...line}>{team}</Txt>
            {ours?.rank && (
              <Txt kind="label" maxFontSizeMultiplier={1.4} style={styles.rank}>
                {`\u00a0· we are ${ours.rank}`}
              </Txt>
            )}
          </Row>
        ) : (
          <Row style={styles.line}>
            <Txt kind="label" color={colors.accent.rest} {...line}>
              {competition?.name ?? "Choose a competition"}
            </Txt>
            {chevron}
          </Row>
        )}
      </Touchable>
      {!wide && (
        <IconButton
          icon="qr_code"
          label="Hand over"
          onPress={() => onOpen("handover")}
        />
      )}
    </Row>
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
  // The icons line up with the page's edges, and their touch areas reach past them.
  bar: {
    justifyContent: "space-between",
    marginHorizontal: -10,
    marginVertical: -6,
  },
  title: { gap: 0, marginRight: -10 },
  names: { flex: 1 },
  line: { gap: 0 },
  name: { flexShrink: 1 },
  rank: { flexShrink: 0 },
});
