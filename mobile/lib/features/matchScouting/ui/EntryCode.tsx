import type { MatchScout } from "@toolbox/rules/records";
import { toQrFrames } from "@toolbox/rules/handover";
import { useMemo, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { QrCode } from "../../../components/QrCode";
import { Txt } from "../../../components/Txt";

export function EntryCode({
  entry,
  onHandOver,
}: {
  entry: MatchScout;
  onHandOver(): void;
}): ReactNode {
  const [code, more] = useMemo(
    () => toQrFrames({ "match-scouts": [entry] }),
    [entry],
  );
  return (
    <Card heading="No signal?">
      {code && !more ? (
        <>
          <QrCode text={code} label="This entry as a QR code" />
          <Txt center>A teammate scans this in Hand over.</Txt>
        </>
      ) : (
        <>
          <Txt>This entry is too long for one code.</Txt>
          <Button icon="qr_code" label="Open Hand over" onPress={onHandOver} />
        </>
      )}
    </Card>
  );
}
