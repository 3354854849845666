import {
  StackRouter,
  unstable_createStandardRouterNavigator as createNavigator,
  type NavigatorContentProps,
} from "expo-router";
import type { ReactNode } from "react";

function Screens({
  state,
  descriptors,
}: NavigatorContentProps<object>): ReactNode {
  // index.html lays them out, and hides all but the last.
  return state.routes.map(({ key }, place) => (
    <div key={key} className="screen" aria-hidden={place !== state.index}>
      {descriptors[key]?.render()}
    </div>
  ));
}

/** The router's own stack measures and animates a header for each screen, though ours show none. */
export const ScreenStack = createNavigator(Screens, StackRouter);
