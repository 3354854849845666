import { counted } from "@toolbox/rules/text";
import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { ErrorText, Txt } from "../../../components/Txt";
import { Scanner } from "../../../device/Scanner";
import { cameraHelp, openCameraSettings } from "../../../device/scannerSetUp";
import { useReceiver } from "../useReceiver";
import { KeepAwake } from "./KeepAwake";

/** With more codes than this, their marks join into one bar. */
const mostSpaced = 40;

export function ReceiveCodes({ onDone }: { onDone(): void }): ReactNode {
  const { seen, problem, stopped, result, onCode, again, question } =
    useReceiver();
  const [refused, setRefused] = useState(false);
  const onUnavailable = useCallback(() => setRefused(true), []);

  if (result || stopped)
    return (
      <Pane
        width="main"
        footer={
          <>
            <Button
              variant="accent"
              icon="qr_code_scanner"
              label="Scan another phone"
              onPress={again}
            />
            <Button label="Done" onPress={onDone} />
          </>
        }
      >
        {result ? (
          <Empty
            icon="check"
            title={result.counts}
            hint={`Received ${result.what}.`}
          />
        ) : (
          <Empty icon="error" title="Not received" hint={problem} />
        )}
        {question}
      </Pane>
    );

  return (
    <Pane width="main">
      {refused ? (
        <Empty
          icon="photo_camera"
          title="The camera isn't available"
          hint={cameraHelp}
        >
          {openCameraSettings && (
            <Button label="Open settings" onPress={openCameraSettings} />
          )}
          <Button
            variant="accent"
            label="Try again"
            onPress={() => setRefused(false)}
          />
        </Empty>
      ) : (
        <>
          <KeepAwake />
          <Txt
            kind="heading"
            center
            maxFontSizeMultiplier={1.3}
            aria-live="polite"
          >
            {seen.length > 0
              ? `${seen.filter(Boolean).length} of ${counted(seen.length, "code")}`
              : "Point at a teammate’s code"}
          </Txt>
          <View
            aria-hidden
            style={[styles.pips, seen.length <= mostSpaced && styles.spaced]}
          >
            {seen.map((got, index) => (
              <View key={index} style={[styles.pip, got && styles.got]} />
            ))}
          </View>
          <View style={styles.finder}>
            <Scanner onCode={onCode} onUnavailable={onUnavailable} />
          </View>
          {problem ? (
            <ErrorText>{problem}</ErrorText>
          ) : (
            <Txt center>
              Hold steady while the codes change. Their order doesn’t matter.
            </Txt>
          )}
        </>
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  finder: {
    width: "100%",
    aspectRatio: 1,
    borderRadius: radius.card,
    overflow: "hidden",
    backgroundColor: colors.surface.rest,
  },
  pips: {
    flexDirection: "row",
    height: 10,
    borderRadius: radius.badge,
    overflow: "hidden",
  },
  spaced: { gap: 2 },
  pip: { flex: 1, backgroundColor: colors.neutral.rest },
  got: { backgroundColor: colors.good },
});
