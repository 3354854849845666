import {
  hasStarted,
  tapRefusal,
  type Recordable,
} from "@toolbox/rules/scouting";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors, radius } from "../../../colors";
import { Icon, isIconName } from "../../../components/Icon";
import { Txt } from "../../../components/Txt";
import type { LiveRun } from "../liveRun";
import { Instant } from "./Instant";

type Props = { live: LiveRun; action: Recordable };
type PadProps = Props & {
  /** A tap would be refused. It still answers, with the reason. */
  closed: boolean;
};

// Zones can't scroll, so their words grow only this far with the system's text size.
const words = { center: true, maxFontSizeMultiplier: 1.2, numberOfLines: 2 };

const sizes = {
  thumb: { icon: 48, total: "count", name: "heading" },
  near: { icon: 28, total: "heading", name: "control" },
  far: { icon: 20, total: "label", name: "badge" },
} as const;

const inkOf = (closed: boolean): string =>
  closed ? colors.text.body : colors.text.white;

function useTotal({ live, action }: Props): number {
  return useStore(live.moment, ({ counts }) =>
    action.role === "resumed" ? 0 : (counts.get(action.key) ?? 0),
  );
}

function iconOf({ icon, color }: Recordable, size: number): ReactNode {
  return (
    isIconName(icon) && (
      <Icon name={icon} size={size} color={colors.zone[color]} />
    )
  );
}

function Pad({
  live,
  action,
  closed,
  count,
  label,
  children,
}: PadProps & {
  count: number;
  label: string;
  children: ReactNode;
}): ReactNode {
  const color = colors.zone[action.color];
  const isRare = action.zone === "far";
  // Thin yellow over a dark page is olive, so yellow is an outline.
  const isOutlined = action.color === "yellow" && !isRare;
  const [tint, open, shut] =
    isRare || isOutlined
      ? [colors.text.white, "14", "08"]
      : [color, "4d", "14"];
  return (
    <Instant
      label={label}
      hint={action.help}
      onTap={() => live.step({ type: "tap", key: action.key, count })}
      shades={{ rest: tint + (closed ? shut : open), pressed: `${tint}80` }}
      style={[
        styles.pad,
        isOutlined && {
          borderWidth: 2,
          borderColor: closed ? colors.neutral.rest : color,
        },
      ]}
    >
      {children}
    </Instant>
  );
}

function OnePad(props: PadProps): ReactNode {
  const { action } = props;
  const total = useTotal(props);
  const size = sizes[action.zone];
  const ink = inkOf(props.closed);
  const icon = iconOf(action, size.icon);
  return (
    <Pad {...props} count={1} label={`${action.label}, ${total} so far`}>
      <View style={styles.caption}>
        {icon}
        {total > 0 && (
          <Txt {...words} kind={size.total} color={ink}>
            {total}
          </Txt>
        )}
      </View>
      <Txt {...words} kind={size.name} color={ink}>
        {action.label}
      </Txt>
    </Pad>
  );
}

function Caption(props: Props): ReactNode {
  const { label, options, zone } = props.action;
  const total = useTotal(props);
  return (
    <Txt
      {...words}
      numberOfLines={1}
      kind={zone === "thumb" ? "control" : "badge"}
      style={styles.shrink}
    >
      {`${label} · ${options ? (options[total - 1] ?? "–") : total}`}
    </Txt>
  );
}

export const Zone = memo(function Zone(props: Props): ReactNode {
  const { live, action } = props;
  const closed = useStore(
    live.moment,
    ({ run, now, events }) =>
      hasStarted(run) &&
      tapRefusal(
        live.season,
        run,
        { key: action.key, count: 1 },
        now,
        events,
      ) !== undefined,
  );
  if (action.maxCount === 1 && !action.options)
    return <OnePad {...props} closed={closed} />;

  const pads = Array.from({ length: action.maxCount }, (_, index) => {
    const name = action.options?.[index] ?? String(index + 1);
    return (
      <Pad
        key={name}
        {...props}
        closed={closed}
        count={index + 1}
        label={`${action.label} ${name}`}
      >
        <Txt
          {...words}
          kind={action.options ? "badge" : sizes[action.zone].total}
          color={inkOf(closed)}
        >
          {name}
        </Txt>
      </Pad>
    );
  });
  // A thumb finds the corners of a square without the eyes.
  const isSquare = action.zone === "thumb" && pads.length > 2;
  const half = Math.ceil(pads.length / 2);
  const rows = isSquare ? [pads.slice(0, half), pads.slice(half)] : [pads];
  return (
    <View style={styles.group}>
      <View style={[styles.caption, isSquare && styles.roomy]}>
        {iconOf(action, isSquare ? 22 : 16)}
        <Caption {...props} />
      </View>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.control,
    paddingHorizontal: 2,
  },
  group: { flex: 1, gap: 4 },
  row: { flex: 1, flexDirection: "row", gap: 4 },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
  },
  roomy: { paddingTop: 4 },
  shrink: { flexShrink: 1 },
});
