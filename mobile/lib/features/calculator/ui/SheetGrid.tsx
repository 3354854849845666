import type { Alliance } from "@toolbox/rules/records";
import {
  allianceNames,
  pointsFor,
  sectionNames,
  sheetLayout,
  worthOf,
  type SheetDrawer,
} from "@toolbox/rules/scoring";
import type { ScoringElement, Section } from "@toolbox/rules/season";
import { counted } from "@toolbox/rules/text";
import { Fragment, useMemo, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, touchSize, widths } from "../../../colors";
import { Dialog } from "../../../components/Dialog";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import type { Sheet, SheetDraft } from "../sheetDraft";
import { useDraftState } from "../../../editing/useDraft";
import type { RowProps, Target } from "./elementControls";
import { ElementRow } from "./ElementRow";
import { SheetText } from "./SheetText";
import { ValuePad } from "./ValuePad";

function Drawer({
  drawer,
  ...shared
}: RowProps & { drawer: SheetDrawer }): ReactNode {
  const [open, setOpen] = useState(false);
  const pointsOf =
    (alliance: Alliance) =>
    ({ columns }: Sheet): number =>
      drawer.rows
        .flatMap(({ elements }) => elements)
        .reduce(
          (sum, element) =>
            sum + pointsFor(element, columns[alliance][element.key] ?? 0),
          0,
        );
  const red = useDraftState(shared.draft, pointsOf("red"));
  const blue = useDraftState(shared.draft, pointsOf("blue"));
  return (
    <>
      <Touchable
        aria-label={`${drawer.label}: red ${red}, blue ${blue}`}
        aria-expanded={open}
        shades={colors.surface}
        onPress={() => setOpen(!open)}
        style={styles.spread}
      >
        <Txt kind="label" center color={colors.red.light} style={styles.side}>
          {counted(red, "pt")}
        </Txt>
        <Txt kind="label">{drawer.label}</Txt>
        <Icon
          name={open ? "keyboard_arrow_up" : "keyboard_arrow_down"}
          size={20}
        />
        <Txt kind="label" center color={colors.blue.light} style={styles.side}>
          {counted(blue, "pt")}
        </Txt>
      </Touchable>
      {open &&
        drawer.rows.map((row) => (
          <ElementRow key={row.elements[0]?.key} row={row} {...shared} />
        ))}
    </>
  );
}

function Subtotal({
  draft,
  alliance,
  section,
}: {
  draft: SheetDraft;
  alliance: Alliance;
  section: Section;
}): ReactNode {
  return (
    <SheetText
      kind="badge"
      center
      maxFontSizeMultiplier={1.5}
      color={colors[alliance].light}
      style={styles.side}
      draft={draft}
      says={({ score }) =>
        section === "penalty"
          ? `${allianceNames[alliance]} gives ${score[alliance].given}`
          : `${allianceNames[alliance]} ${score[alliance][section]}`
      }
    />
  );
}

/** About what the header, totals, section names and buttons take of the window's height. */
const frameHeight = 370;

/** It follows the window and not the space left, so that a note in the footer moves no key. */
function useRowHeight(rows: number): number {
  const { height } = useBreakpoint();
  const { top, bottom } = useSafeAreaInsets();
  const share = Math.floor((height - top - bottom - frameHeight) / rows);
  return Math.min(Math.max(share, touchSize), 2 * touchSize);
}

/** Every element of the season, red at the left and blue at the right. */
export function SheetGrid({
  draft,
  children,
}: {
  draft: SheetDraft;
  /** Notices, which scroll away with the first rows. */
  children: ReactNode;
}): ReactNode {
  const { season } = draft;
  const layout = useMemo(() => sheetLayout(season), [season]);
  const [target, onEnter] = useState<Target>();
  const [explained, onHelp] = useState<ScoringElement>();
  const rowHeight = useRowHeight(layout.flatMap(({ rows }) => rows).length);
  const shared = { draft, rowHeight, onEnter, onHelp };
  return (
    <View style={styles.fill}>
      <ScrollView
        testID="sheet-grid"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grid}
      >
        {children}
        {layout.map(({ section, rows, drawers }) => (
          <Fragment key={section}>
            <View style={[styles.spread, styles.heading]}>
              <Subtotal draft={draft} alliance="red" section={section} />
              <Txt
                kind="badge"
                role="heading"
                maxFontSizeMultiplier={1.5}
                color={colors.accent.rest}
              >
                {sectionNames[section]}
              </Txt>
              <Subtotal draft={draft} alliance="blue" section={section} />
            </View>
            {rows.map((row) => (
              <ElementRow key={row.elements[0]?.key} row={row} {...shared} />
            ))}
            {season.combos
              .filter(({ period }) => period === section)
              .map(({ key, label, points }) => (
                <Txt key={key} center>
                  {label}: {points} more
                </Txt>
              ))}
            {drawers.map((drawer) => (
              <Drawer key={drawer.label} drawer={drawer} {...shared} />
            ))}
          </Fragment>
        ))}
      </ScrollView>
      {target && (
        <ValuePad
          {...target}
          value={draft.read().columns[target.alliance][target.element.key] ?? 0}
          onPick={(value) => {
            draft.set(target.alliance, { [target.element.key]: value });
            onEnter(undefined);
          }}
          onClose={() => onEnter(undefined)}
        />
      )}
      {explained && (
        <Dialog
          title={explained.row ?? explained.label}
          onClose={() => onHelp(undefined)}
          dismiss="Close"
        >
          <Txt kind="label">
            {sectionNames[explained.period]} · {worthOf(explained)}
          </Txt>
          {explained.help ? <Txt>{explained.help}</Txt> : null}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grid: {
    width: "100%",
    maxWidth: widths.list,
    alignSelf: "center",
    paddingHorizontal: 6,
    gap: 2,
  },
  spread: { flexDirection: "row", alignItems: "center" },
  heading: { paddingTop: 2 },
  side: { flex: 1 },
});
