import { counted } from "@toolbox/rules/text";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Card, Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import { nightsChart } from "../drawing/nightsChart";
import { screenInks as inks } from "../drawing/shapes";
import type { Meter, Report } from "../report";
import { Drawing } from "./Drawing";

const height = 200;

function NightsChart({ nights }: Pick<Report, "nights">): ReactNode {
  const [width, setWidth] = useState(0);
  const picture = useMemo(() => {
    const box = { left: 0, top: 0, width, height };
    return (
      width > 0 && { ...box, inks, shapes: nightsChart(nights, box, inks) }
    );
  }, [nights, width]);
  return (
    <View
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {picture && (
        <Drawing
          picture={picture}
          spoken={`A chart of ${counted(nights.length, "night")}. Each is listed below.`}
        />
      )}
    </View>
  );
}

export function ScoresCard({ report }: { report: Report }): ReactNode {
  return (
    <Card>
      <View style={styles.headline}>
        {report.headline.map(({ label, text }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${text}`}
          >
            <Txt kind="heading" center>
              {text}
            </Txt>
            <Txt kind="badge" center color={colors.text.body}>
              {label}
            </Txt>
          </View>
        ))}
      </View>
      <NightsChart nights={report.nights} />
      {report.latest ? <Txt>{report.latest}</Txt> : null}
      <Txt kind="badge" color={colors.text.placeholder}>
        {report.note}
      </Txt>
    </Card>
  );
}

export function MetersCard({
  title,
  rows,
}: {
  title: string;
  rows: Meter[];
}): ReactNode {
  return (
    <Card>
      <Txt kind="control" role="heading">
        {title}
      </Txt>
      {rows.map(({ label, text, share }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${text}`}
          style={styles.meter}
        >
          <Row>
            <Txt style={styles.label}>{label}</Txt>
            <Txt kind="label">{text}</Txt>
          </Row>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${100 * share}%` }]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    columnGap: 10,
  },
  meter: { gap: 4 },
  label: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.neutral.rest },
  bar: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.accent.rest,
  },
});
