import { useKeepAwake } from "expo-keep-awake";

/** Nobody touches either phone during a hand-over, so its screen would dim. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
