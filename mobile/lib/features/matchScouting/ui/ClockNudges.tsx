import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";

export function ClockNudges({
  onNudge,
}: {
  onNudge(seconds: number): void;
}): ReactNode {
  return (
    <>
      <Txt>Started late? Add seconds. Every event moves with the clock.</Txt>
      {[1, -1].map((sign) => (
        <Row key={sign} style={styles.row}>
          {[1, 5, 30].map((seconds) => (
            <Button
              key={seconds}
              label={`${sign > 0 ? "+" : "−"}${seconds} s`}
              maxFontSizeMultiplier={1.3}
              onPress={() => onNudge(sign * seconds)}
              style={styles.fill}
            />
          ))}
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: 4 }, fill: { flex: 1 } });
