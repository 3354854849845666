import { createFrameReader, invitationCodeIn } from "@toolbox/rules/handover";
import { counted } from "@toolbox/rules/text";
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { ErrorText, Txt } from "../../../components/Txt";
import { messageOf } from "../../../components/useAction";
import { Scanner } from "../../../device/Scanner";
import { cameraHelp, openCameraSettings } from "../../../device/scannerSetUp";
import type { ReadHandover } from "../useIntake";
import { KeepAwake } from "./KeepAwake";

/** With more codes than this, their marks join into one bar. */
const mostSpaced = 40;

type Props = {
  prompt: string;
  /** Called once, when the last code has been seen. */
  onHandover(read: ReadHandover): unknown;
  onInvitation(code: string): void;
};

/** The camera, with a count of the codes that it has collected. */
export function CodeScanner({ prompt, ...handlers }: Props): ReactNode {
  const [read] = useState(createFrameReader);
  const [seen, setSeen] = useState<boolean[]>([]);
  const [problem, setProblem] = useState<string>();
  const [refused, setRefused] = useState(false);
  const scan = useRef({ handlers, last: "", complete: false });
  useEffect(() => void (scan.current.handlers = handlers));

  // A new callback would restart the camera.
  const onUnavailable = useCallback(() => setRefused(true), []);
  const onCode = useCallback(
    (text: string) => {
      const state = scan.current;
      if (state.complete || text === state.last) return;
      state.last = text;
      const invitation = invitationCodeIn(text);
      if (invitation) return state.handlers.onInvitation(invitation);
      try {
        const { seen: got, open } = read(text);
        setSeen(got);
        setProblem(undefined);
        state.complete = open !== undefined;
        if (open) state.handlers.onHandover(open);
      } catch (error) {
        setProblem(messageOf(error));
      }
    },
    [read],
  );

  return refused ? (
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
      <Txt kind="heading" center maxFontSizeMultiplier={1.3} aria-live="polite">
        {seen.length > 0
          ? `${seen.filter(Boolean).length} of ${counted(seen.length, "code")}`
          : prompt}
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
        seen.length > 1 && (
          <Txt center>
            Hold steady while the codes change. Their order doesn’t matter.
          </Txt>
        )
      )}
    </>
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
