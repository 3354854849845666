import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export type InstantProps = {
  label: string;
  hint?: string;
  /** Called as a finger lands, once for each finger. */
  onTap: () => void;
  onHeldChange: (held: boolean) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};
