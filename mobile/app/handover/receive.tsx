import type { ReactNode } from "react";
import { ReceiveCodes } from "../../lib/transferScreens";

export default function ReceiveRoute(): ReactNode {
  return <ReceiveCodes />;
}
