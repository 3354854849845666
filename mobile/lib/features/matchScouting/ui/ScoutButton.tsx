import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { later } from "../../../components/later";
import { Txt } from "../../../components/Txt";
import { useDraft, useDraftState } from "../../../editing/useDraft";
import { beginMatch, entryKind, formTitle } from "../form";
import type { Offer } from "./NextRobot";

const NextRobot = later(async () => (await import("./NextRobot")).NextRobot);

const words = { maxFontSizeMultiplier: 1.4 };

type Props = {
  onOpen(): void;
  /** Another button is its screen's main one. */
  secondary?: boolean;
};

/** Resumes the match in progress, or begins the next one. Until that is known, it opens the set-up. */
export function ScoutButton({ onOpen, secondary }: Props): ReactNode {
  const draft = useDraft(entryKind);
  // It stays under the live match, whose steps must not redraw it.
  const begun = useDraftState(draft, ({ values }) =>
    (values.step ?? "setup") === "setup" ? undefined : formTitle(values),
  );
  const [offer, setOffer] = useState<Offer>();

  if (begun)
    return (
      <Button
        variant="accent"
        icon="play_arrow"
        label={`Resume ${begun}`}
        onPress={onOpen}
      />
    );
  return (
    <View style={styles.box}>
      <NextRobot onOffer={setOffer} />
      {!secondary && (
        <Txt {...words} numberOfLines={2}>
          {/* The line keeps its room, so nothing moves when it arrives. */}
          {offer?.note ?? "\u00a0"}
        </Txt>
      )}
      <Row style={styles.box}>
        <Button
          {...words}
          variant={secondary ? "neutral" : "accent"}
          label={offer?.label ?? "Scout a match"}
          onPress={() => {
            if (offer) beginMatch(draft, offer.form);
            onOpen();
          }}
          style={styles.fill}
        />
        {offer && (
          <IconButton
            icon="edit"
            label="Change match or team"
            onPress={onOpen}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ box: { gap: 4 }, fill: { flex: 1 } });
