import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BelowTheFold } from "../../../components/BelowTheFold";
import { Button, IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import { onceOpen } from "../../../workspace/onceOpen";
import type { Offer } from "./NextRobot";

const NextRobot = onceOpen(async () => (await import("./NextRobot")).NextRobot);

const words = { maxFontSizeMultiplier: 1.4 };

type Props = {
  onOpen(): void;
  /** Another button is its screen's main one. */
  secondary?: boolean;
};

/** Resumes the match in progress, or begins the next one. Until that is known, it opens the set-up. */
export function ScoutButton({ onOpen, secondary }: Props): ReactNode {
  const [offer, setOffer] = useState<Offer>();
  const resumes = offer && !offer.begin;
  return (
    <View style={styles.box}>
      <BelowTheFold>
        <NextRobot onOffer={setOffer} />
      </BelowTheFold>
      {!secondary && (
        <Txt {...words} numberOfLines={2}>
          {/* The line keeps its room, so nothing moves when it arrives. */}
          {offer?.note ?? "\u00a0"}
        </Txt>
      )}
      <Row style={styles.box}>
        <Button
          {...words}
          variant={secondary && !resumes ? "neutral" : "accent"}
          icon={resumes ? "play_arrow" : undefined}
          label={offer?.label ?? "Scout a match"}
          onPress={() => {
            offer?.begin?.();
            onOpen();
          }}
          style={styles.fill}
        />
        {offer?.begin && (
          <IconButton
            icon="tune"
            label="Change match or team"
            onPress={onOpen}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ box: { gap: 4 }, fill: { flex: 1 } });
