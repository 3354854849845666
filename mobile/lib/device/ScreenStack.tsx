import { Stack } from "expo-router";
import type { ComponentProps, ReactNode } from "react";

export type StackProps = Pick<ComponentProps<typeof Stack>, "screenLayout">;

const screenOptions = {
  headerShown: false,
  // Since iOS 26 a swipe to the right anywhere goes back, unless it is kept to the edge.
  fullScreenGestureEnabled: false,
};

/** The open screens, the last one on top. */
export function ScreenStack(props: StackProps): ReactNode {
  return <Stack screenOptions={screenOptions} {...props} />;
}
