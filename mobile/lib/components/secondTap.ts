// The second half of a double tap is ignored when the first half replaced or toggled what is under
// the finger. A control that stays as it was, such as a counter, takes every tap.

const withinMs = 350;
const withinPoints = 24;

type Touch = { x: number; y: number; at: number };
type Control = {
  /** The same for as long as the control is on screen. */
  id: string;
  /** Its label or state, if a tap can change what it does: "Start" becomes "Pause". */
  face?: string;
  /** One of a pad of keys, where a quick tap close by means the neighbouring key. */
  isKey?: boolean;
};

let touch: Touch | undefined;
let first: { touch: Touch; control?: Control } | undefined;

/** Where the finger is that is about to press something. */
export function noteTouch({ x, y }: Omit<Touch, "at">, at = Date.now()): void {
  touch = { x, y, at };
}

/** The next tap begins afresh, wherever it lands. */
export function endDoubleTap(): void {
  first = undefined;
}

/** A screen or dialog came or went, so even the control that was tapped is no longer meant. */
export function noteScreenChange(): void {
  if (first) first = { touch: first.touch };
}

function staysInPlace(before?: Control, now?: Control): boolean {
  if (!before || !now) return false;
  return before.id === now.id
    ? before.face === now.face
    : Boolean(before.isKey && now.isKey);
}

/** Ask once for each tap. A surface that no tap changes, such as a live zone, passes no `control`. */
export function tapCounts(control?: Control): boolean {
  const now = touch;
  touch = undefined;
  const isSecond =
    now &&
    first &&
    Math.abs(now.at - first.touch.at) < withinMs &&
    Math.hypot(now.x - first.touch.x, now.y - first.touch.y) < withinPoints;
  if (isSecond && !staysInPlace(first?.control, control)) return false;
  first = now && control && { touch: now, control };
  return true;
}
