import { useStayAwake } from "../../../device/stayAwake";

/** Nobody touches either phone during a hand-over, so its screen would dim. */
export function KeepAwake(): null {
  useStayAwake();
  return null;
}
