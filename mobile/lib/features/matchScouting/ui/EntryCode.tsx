import { toQrFrames } from "@toolbox/rules/handover";
import { matchId, type MatchScout } from "@toolbox/rules/records";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../colors";
import { BelowTheFold } from "../../../components/BelowTheFold";
import { Button } from "../../../components/Button";
import { QrCode } from "../../../components/QrCode";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useRecord } from "../../../workspace/hooks";

type Props = { entry: MatchScout; onHandOver(): void };

const largest = 270;
/** The height of a screen's header and footer, with the space around the code. */
const frameHeight = 190;

function Code({ entry, onHandOver }: Props): ReactNode {
  const { competitionId, matchNumber: number } = entry;
  const match = useRecord(
    "matches",
    competitionId && matchId(competitionId, { ...entry, number }),
  );
  // Without its match's mark, a replay's entry would be averaged with the abandoned play's.
  const replayed = match?.replayedAt ? match : undefined;
  const [code, more] = useMemo(
    () =>
      toQrFrames({
        "match-scouts": [entry],
        ...(replayed && { matches: [replayed] }),
      }),
    [entry, replayed],
  );
  if (code && !more)
    return <QrCode text={code} label="This entry as a QR code" />;
  return (
    <>
      <Txt center>This entry is too long for one code.</Txt>
      <Button icon="qr_code" label="Open Hand over" onPress={onHandOver} />
    </>
  );
}

/** The entry for a teammate to scan, as large as the window shows it whole. */
export function EntryCode(props: Props): ReactNode {
  const side = Math.min(largest, useBreakpoint().height - frameHeight);
  return (
    <View style={[styles.box, { width: side, minHeight: side }]}>
      <BelowTheFold>
        <Code {...props} />
      </BelowTheFold>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    maxWidth: "100%",
    alignSelf: "center",
    justifyContent: "center",
    gap: space.buttons,
  },
});
