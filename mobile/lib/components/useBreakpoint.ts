import { useWindowDimensions } from "react-native";

type Breakpoint = {
  /** Room for two panes: a tablet or a laptop, but not a phone on its side. */
  wide: boolean;
  landscape: boolean;
  /** A small phone, or any phone on its side. */
  short: boolean;
  /** The window's size, for what grows with it. */
  width: number;
  height: number;
};

export function useBreakpoint(): Breakpoint {
  const { width, height } = useWindowDimensions();
  return {
    wide: width >= 760 && height >= 500,
    landscape: width > height,
    short: height < 700,
    width,
    height,
  };
}
