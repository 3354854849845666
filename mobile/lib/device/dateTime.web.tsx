import { format } from "date-fns/format";
import { useState, type CSSProperties, type ReactNode } from "react";
import { colors, fonts, radius, touchSize } from "../colors";
import type { DateTimeProps } from "./dateTimeTypes";

export function DateTimeInput({
  label,
  value,
  onChange,
}: DateTimeProps): ReactNode {
  // The box keeps its own text, so that a half-typed date isn't wiped.
  const [first] = useState(() =>
    Number.isNaN(value) ? "" : format(value, "yyyy-MM-dd'T'HH:mm"),
  );
  return (
    <input
      type="datetime-local"
      aria-label={`${label} time`}
      max="9999-01-01T00:00"
      defaultValue={first}
      onChange={({ target }) => onChange(new Date(target.value).getTime())}
      style={box}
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
  fontSize: 16,
};
