import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";

const icon: number = require("../../../../assets/notification-icon.png");

export function AppMark(): ReactNode {
  return (
    <View>
      <Row>
        <Image aria-hidden source={icon} style={styles.icon} />
        <Txt
          kind="title"
          role="heading"
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          Robotics Toolbox
        </Txt>
      </Row>
      <Txt>Score, scout and plan for FIRST Tech Challenge, with no signal.</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 44, height: 44 },
  name: { flex: 1 },
});
