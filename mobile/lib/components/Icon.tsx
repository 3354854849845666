import { memo, type ReactNode } from "react";
import { colors } from "../colors";
import { Path, Svg } from "./svg";

/** Replaced at build time with the Material Symbols paths: see inlineIcons.babel.js. */
declare function inlineIcons<const Name extends string>(
  names: Name[],
): Record<Name, string>;

const paths = inlineIcons([
  "add",
  "add_box",
  "arrow_back_ios_new",
  "arrow_downward",
  "arrow_upward",
  "assignment",
  "balance",
  "block",
  "calculate",
  "calendar_month",
  "check",
  "chevron_right",
  "close",
  "cloud_off",
  "cloud_upload",
  "content_copy",
  "delete",
  "description",
  "download",
  "drag_indicator",
  "draw",
  "edit",
  "error",
  "exercise",
  "flag",
  "grass",
  "groups",
  "help",
  "history",
  "image",
  "info",
  "ink_eraser",
  "ios_share",
  "keyboard_arrow_down",
  "keyboard_arrow_up",
  "leaderboard",
  "local_florist",
  "local_parking",
  "logout",
  "more_horiz",
  "more_vert",
  "newspaper",
  "north_east",
  "notifications",
  "open_in_new",
  "pause",
  "person",
  "person_remove",
  "photo_camera",
  "play_arrow",
  "print",
  "qr_code",
  "qr_code_scanner",
  "redo",
  "refresh",
  "remove",
  "restart_alt",
  "save",
  "scoreboard",
  "search",
  "settings",
  "share",
  "shield",
  "star",
  "star-fill",
  "stop",
  "swap_horiz",
  "table",
  "target",
  "timer",
  "trophy",
  "tune",
  "undo",
  "upload",
  "warning",
  "water_drop",
  "zoom_in",
  "zoom_out",
]);

export type IconName = keyof typeof paths;

export function isIconName(name: string | undefined): name is IconName {
  return name !== undefined && Object.hasOwn(paths, name);
}

const keepsItsSize = { flexShrink: 0 };

export const Icon = memo(function Icon({
  name,
  size = 24,
  color = colors.text.strong,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 -960 960 960"
      aria-hidden
      style={keepsItsSize}
    >
      <Path d={paths[name]} fill={color} />
    </Svg>
  );
});
