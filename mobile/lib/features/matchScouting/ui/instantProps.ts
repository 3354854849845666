import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { Shades } from "../../../colors";

export type InstantProps = {
  label: string;
  hint?: string;
  /** Called as a finger lands, once for each finger. */
  onTap: () => void;
  shades: Pick<Shades, "rest" | "pressed">;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};
