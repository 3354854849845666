import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import {
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactNode,
} from "react";
import { colors, fonts, radius, touchSize } from "../colors";
import type { DateTimeProps } from "./dateTimeTypes";
import { useTextScale } from "./textScale";

export function DateTimeInput({
  label,
  value,
  dayOnly,
  onChange,
}: DateTimeProps): ReactNode {
  const format = dayOnly ? "yyyy-MM-dd" : "yyyy-MM-dd'T'HH:mm";
  const text = Number.isFinite(value) ? lightFormat(value, format) : "";
  const input = useRef<HTMLInputElement>(null);
  // While it has the focus the box keeps its own text, so that a half-typed date isn't wiped.
  useLayoutEffect(() => {
    if (input.current && text && input.current !== document.activeElement)
      input.current.value = text;
  }, [text]);
  // The box can't wrap, so its text grows only as far as the screen's width allows.
  const fontSize = `clamp(16px, 5.6vw, ${16 * useTextScale()}px)`;
  return (
    <input
      type={dayOnly ? "date" : "datetime-local"}
      aria-label={dayOnly ? label : `${label} time`}
      max={dayOnly ? "9999-01-01" : "9999-01-01T00:00"}
      ref={input}
      onChange={({ target }) => onChange(parseISO(target.value).getTime())}
      style={{ ...box, fontSize }}
    />
  );
}

const box: CSSProperties = {
  boxSizing: "border-box",
  width: "100%",
  minHeight: touchSize,
  padding: "9px 14px",
  border: `2px solid ${colors.neutral.rest}`,
  borderRadius: radius.control,
  background: colors.surface.rest,
  color: colors.text.strong,
  colorScheme: "dark",
  fontFamily: fonts.regular,
};
