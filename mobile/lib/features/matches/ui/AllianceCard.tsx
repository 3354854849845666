import type { Alliance } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";

type Props = {
  alliance: Alliance;
  heading: string;
  right?: ReactNode;
  children: ReactNode;
};

/** One alliance's rows, under a band in its colour. */
export function AllianceCard({
  alliance,
  heading,
  right,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.card}>
      <Row style={[styles.band, { backgroundColor: colors[alliance].deep }]}>
        <Txt kind="label" role="heading" style={styles.heading}>
          {heading}
        </Txt>
        {right}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 1, borderRadius: radius.card, overflow: "hidden" },
  band: { paddingHorizontal: 10, paddingVertical: 2 },
  heading: { flex: 1 },
});
