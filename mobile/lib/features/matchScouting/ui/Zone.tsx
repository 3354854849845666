import { tapRefusal, type Recordable } from "@toolbox/rules/scouting";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors, radius } from "../../../colors";
import { Icon, isIconName } from "../../../components/Icon";
import { Txt } from "../../../components/Txt";
import type { LiveRun } from "../liveRun";
import { Instant } from "./Instant";

type Props = {
  live: LiveRun;
  action: Recordable;
  /** Stacks a volley's buttons two by two. */
  square?: boolean;
};
type PadProps = Props & {
  /** A tap would be refused. It still answers, with the reason. */
  closed: boolean;
};

// Zones can't scroll, so their words grow only this far with the system's text size.
const words = { center: true, maxFontSizeMultiplier: 1.2, numberOfLines: 2 };

const inkOf = (closed: boolean): string =>
  closed ? colors.text.body : colors.text.white;

function useTotal({ live, action }: Props): number {
  return useStore(live.moment, ({ counts }) =>
    action.role === "resumed" ? 0 : (counts.get(action.key) ?? 0),
  );
}

function iconOf({ icon, zone, color }: Recordable): ReactNode {
  return (
    isIconName(icon) && (
      <Icon
        name={icon}
        size={zone === "far" ? 22 : 28}
        color={colors.zone[color]}
      />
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
  const fill = (alpha: string): string =>
    colors.zone[action.color] + (closed ? "14" : alpha);
  return (
    <Instant
      label={label}
      hint={action.help}
      onTap={() => live.step({ type: "tap", key: action.key, count })}
      shades={{ rest: fill("4d"), pressed: fill("99") }}
      style={styles.pad}
    >
      {children}
    </Instant>
  );
}

function OnePad(props: PadProps): ReactNode {
  const { action } = props;
  const total = useTotal(props);
  const ink = inkOf(props.closed);
  const icon = iconOf(action);
  return (
    <Pad {...props} count={1} label={`${action.label}, ${total} so far`}>
      <View style={styles.caption}>
        {icon}
        {(total > 0 || !icon) && (
          <Txt {...words} kind="heading" color={ink}>
            {total}
          </Txt>
        )}
      </View>
      <Txt
        {...words}
        kind={action.zone === "far" ? "badge" : "control"}
        color={ink}
      >
        {action.label}
      </Txt>
    </Pad>
  );
}

function Caption(props: Props): ReactNode {
  const { label, options } = props.action;
  const total = useTotal(props);
  return (
    <Txt
      {...words}
      numberOfLines={1}
      kind={options ? "badge" : "control"}
      style={styles.shrink}
    >
      {`${label} · ${options ? (options[total - 1] ?? "–") : total}`}
    </Txt>
  );
}

export const Zone = memo(function Zone(props: Props): ReactNode {
  const { live, action, square } = props;
  const closed = useStore(
    live.moment,
    ({ run, now, events }) =>
      run.startedAt !== undefined &&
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
          kind={action.options ? "badge" : "count"}
          color={inkOf(closed)}
        >
          {name}
        </Txt>
      </Pad>
    );
  });
  const half = Math.ceil(pads.length / 2);
  const rows =
    square && pads.length > 2
      ? [pads.slice(0, half), pads.slice(half)]
      : [pads];
  return (
    <View
      style={[
        styles.group,
        action.zone !== "thumb" && { flex: action.maxCount },
      ]}
    >
      <View style={styles.caption}>
        {iconOf(action)}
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
  shrink: { flexShrink: 1 },
});
