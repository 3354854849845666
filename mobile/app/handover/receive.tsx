import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { ReceiveCodes } from "../../lib/features/handover";

export default function ReceiveRoute(): ReactNode {
  return <Screen title="Receive" pane={<ReceiveCodes onDone={goBack} />} />;
}
