import type { ReactNode } from "react";
import { SendCodes } from "../../lib/transferScreens";

export default function SendRoute(): ReactNode {
  return <SendCodes />;
}
