/** Props for a `View`, which hear a laptop's keys while the focus is inside it. A phone's app hears none. */
export function keyPresses(
  _onKey: (key: string, at: number) => boolean,
): object {
  return {};
}
