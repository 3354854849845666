import { alliances } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { useSetUp } from "../useSetUp";

/** Keeps a scout to one alliance, from the match that is about to start. */
export function AllianceEach(): ReactNode {
  const { keepTo } = useSetUp({ inUse: true });
  return (
    <Row>
      {alliances.map((alliance) => (
        <Button
          key={alliance}
          label={`I take ${alliance}`}
          maxFontSizeMultiplier={1.2}
          onPress={() => keepTo({ alliance })}
          style={styles.half}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
