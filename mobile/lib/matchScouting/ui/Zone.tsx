import type { Recordable } from "@toolbox/rules/scouting";
import { memo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../colors";
import { Icon, isIconName } from "../../components/Icon";
import { Txt } from "../../components/Txt";
import { Instant } from "./Instant";

export type OnTap = (key: string, count: number) => void;
type Props = {
  action: Recordable;
  total: number;
  /** A tap would be refused. It still answers, with the reason. */
  closed: boolean;
  /** Stacks a volley's buttons two by two. */
  square?: boolean;
  onTap: OnTap;
};

// Zones can't scroll, so their words grow only this far with the system's text size.
const words = { center: true, maxFontSizeMultiplier: 1.2, numberOfLines: 2 };

function Pad({
  action,
  closed,
  onTap,
  count,
  label,
  children,
}: Props & { count: number; label: string; children: ReactNode }): ReactNode {
  const [held, setHeld] = useState(false);
  const alpha = closed ? "14" : held ? "99" : "4d";
  return (
    <Instant
      label={label}
      hint={action.help}
      onTap={() => onTap(action.key, count)}
      onHeldChange={setHeld}
      style={[
        styles.pad,
        { backgroundColor: colors.zone[action.color] + alpha },
      ]}
    >
      {children}
    </Instant>
  );
}

export const Zone = memo(function Zone(props: Props): ReactNode {
  const { action, total, closed, square } = props;
  const ink = closed ? colors.text.body : colors.text.white;
  const icon = isIconName(action.icon) && (
    <Icon
      name={action.icon}
      size={action.zone === "far" ? 22 : 28}
      color={colors.zone[action.color]}
    />
  );
  if (action.maxCount === 1 && !action.options)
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

  const pads = Array.from({ length: action.maxCount }, (_, index) => {
    const name = action.options?.[index] ?? String(index + 1);
    return (
      <Pad
        key={name}
        {...props}
        count={index + 1}
        label={`${action.label} ${name}`}
      >
        <Txt {...words} kind={action.options ? "badge" : "count"} color={ink}>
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
        {icon}
        <Txt
          {...words}
          numberOfLines={1}
          kind={action.options ? "badge" : "control"}
          style={styles.shrink}
        >
          {action.label} ·{" "}
          {action.options ? (action.options[total - 1] ?? "–") : total}
        </Txt>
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
