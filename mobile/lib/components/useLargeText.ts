import { useTextScale } from "../device/textScale";

/** The text is too large for a layout's side-by-side form. */
export function useLargeText(): boolean {
  return useTextScale() > 1.2;
}
