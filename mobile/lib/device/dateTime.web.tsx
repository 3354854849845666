import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState, type CSSProperties, type ReactNode } from "react";
import { colors, fonts, radius, touchSize } from "../colors";
import type { DateTimeProps } from "./dateTimeTypes";
import { useTextScale } from "./textScale";

export function DateTimeInput({
  label,
  value,
  dayOnly,
  onChange,
}: DateTimeProps): ReactNode {
  // The box keeps its own text, so that a half-typed date isn't wiped.
  const [first] = useState(() =>
    Number.isFinite(value)
      ? lightFormat(value, dayOnly ? "yyyy-MM-dd" : "yyyy-MM-dd'T'HH:mm")
      : "",
  );
  // The box can't wrap, so its text grows only as far as the screen's width allows.
  const fontSize = `clamp(16px, 5.6vw, ${16 * useTextScale()}px)`;
  return (
    <input
      type={dayOnly ? "date" : "datetime-local"}
      aria-label={dayOnly ? label : `${label} time`}
      max={dayOnly ? "9999-01-01" : "9999-01-01T00:00"}
      defaultValue={first}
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
