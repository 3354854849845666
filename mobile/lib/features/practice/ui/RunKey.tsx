import { countsAfter } from "@toolbox/rules/practice";
import { maxOf, optionsOf, sectionNames } from "@toolbox/rules/scoring";
import type { ScoringElement, Section } from "@toolbox/rules/season";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, type Shades } from "../../../colors";
import { Icon } from "../../../components/Icon";
import { TwoThumbKey } from "../../../components/TwoThumbKey";
import { Txt } from "../../../components/Txt";
import { useDraftState } from "../../../editing/useDraft";
import type { RunDraft } from "../runDraft";

export type KeyLook = {
  /** It is coloured while its period is on. */
  lit?: boolean;
  /** Large, with its minus in a corner, out of the way of a thumb that taps without looking. */
  main?: boolean;
  disabled?: boolean;
};
type Props = KeyLook & { draft: RunDraft; element: ScoringElement };

const inks: Record<Section, string> = {
  auto: colors.zone.green,
  teleop: colors.zone.purple,
  endgame: colors.zone.blue,
  penalty: colors.zone.red,
};

function shadesOf(fill: string): Shades {
  return { rest: fill, pressed: colors.neutral.pressed, disabled: fill };
}

/** One element of a run. The whole key adds one, or ticks it. */
export const RunKey = memo(function RunKey({
  draft,
  element,
  lit,
  main,
  disabled,
}: Props): ReactNode {
  const { key, kind, label, period } = element;
  const value = useDraftState(
    draft,
    ({ values }) => countsAfter(values.taps)[key] ?? 0,
  );
  const spoken = `${sectionNames[period]} ${label}`;
  const shades = shadesOf(lit ? `${inks[period]}4d` : colors.surface.rest);
  const isTicked = kind === "toggle" && value > 0;
  const ink = disabled ? colors.text.placeholder : colors.text.white;
  const words = {
    center: true,
    color: isTicked ? colors.page : ink,
    maxFontSizeMultiplier: 1.3,
  };
  const name = (
    <Txt
      {...words}
      kind={main ? "control" : "label"}
      center={main || kind !== "count"}
      style={styles.name}
    >
      {label}
    </Txt>
  );

  if (kind === "toggle")
    return (
      <View style={styles.box}>
        <TwoThumbKey
          role="checkbox"
          aria-label={spoken}
          aria-checked={isTicked}
          disabled={disabled}
          shades={isTicked ? shadesOf(inks[period]) : shades}
          onPress={() => draft.count(element, isTicked ? -1 : 1)}
          style={[styles.face, styles.oneLine]}
        >
          {isTicked && <Icon name="check" size={20} color={colors.page} />}
          {name}
        </TwoThumbKey>
      </View>
    );

  const option = optionsOf(element)[value];
  const [more, less] = option
    ? ["next", "back one"]
    : ["add one", "remove one"];
  return (
    <View style={styles.box}>
      <TwoThumbKey
        aria-label={`${spoken}: ${option ?? value}, ${more}`}
        disabled={disabled || value >= maxOf(element)}
        shades={shades}
        onPress={() => draft.count(element, 1)}
        style={[
          styles.face,
          !main && !option && [styles.oneLine, styles.apart],
        ]}
      >
        {name}
        <Txt
          {...words}
          kind={option ? "control" : main ? "count" : "heading"}
          style={main && styles.count}
        >
          {option ?? value}
        </Txt>
      </TwoThumbKey>
      <TwoThumbKey
        aria-label={`${spoken}: ${less}`}
        disabled={disabled || value === 0}
        shades={main ? colors.clear : shades}
        onPress={() => draft.count(element, -1)}
        style={[
          styles.minus,
          main && styles.corner,
          main && value === 0 && styles.hidden,
        ]}
      >
        <Icon
          name="remove"
          color={value > 0 ? colors.text.strong : `${colors.text.white}30`}
        />
      </TwoThumbKey>
    </View>
  );
});

const joined = {
  alignItems: "center",
  borderRadius: 0,
  outlineOffset: -3,
} as const;

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: "row-reverse",
    gap: 2,
    borderRadius: radius.control,
    overflow: "hidden",
  },
  face: { ...joined, flex: 1, paddingHorizontal: 6, paddingVertical: 2 },
  oneLine: { flexDirection: "row", gap: 8 },
  apart: { justifyContent: "space-between", paddingHorizontal: 10 },
  name: { flexShrink: 1, lineHeight: 18 },
  count: { lineHeight: 38 },
  minus: joined,
  corner: { position: "absolute", top: 0, left: 0 },
  hidden: { display: "none" },
});
