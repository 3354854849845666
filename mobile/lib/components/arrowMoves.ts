import type { ViewProps } from "react-native";
import { keyPresses } from "../device/keyPresses";

type Direction = [across: number, down: number];

const moves: { name: string; label: string; direction: Direction }[] = [
  { name: "ArrowLeft", label: "Move left", direction: [-1, 0] },
  { name: "ArrowRight", label: "Move right", direction: [1, 0] },
  { name: "ArrowUp", label: "Move up", direction: [0, -1] },
  { name: "ArrowDown", label: "Move down", direction: [0, 1] },
];
const actions = moves.map(({ name, label }) => ({ name, label }));

/** Props for a `View` that a finger places, so that the arrow keys and a screen reader can too. */
export function arrowMoves(onMove: (direction: Direction) => void): ViewProps {
  function move(name: string): boolean {
    const direction = moves.find((one) => one.name === name)?.direction;
    if (direction) onMove(direction);
    return direction !== undefined;
  }
  return {
    ...keyPresses(move),
    tabIndex: 0,
    accessibilityActions: actions,
    onAccessibilityAction: ({ nativeEvent }) => move(nativeEvent.actionName),
  };
}
