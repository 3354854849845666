import { resultFigures, type Box } from "@toolbox/rules/matches";
import { alliances, type Alliance } from "@toolbox/rules/records";
import { allianceNames } from "@toolbox/rules/scoring";
import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors, space, type Shades } from "../../../colors";
import { Row } from "../../../components/Card";
import { CheckRow } from "../../../components/Choices";
import { Icon } from "../../../components/Icon";
import { RowsCard } from "../../../components/RowsCard";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { ticked } from "../../../editing/ticked";
import type { OpenMatch } from "../useMatch";
import type { ResultPad } from "../useResultPad";

type Props = { open: OpenMatch; pad: ResultPad };

const shadesOf = (alliance: Alliance): Shades => ({
  ...colors.neutral,
  rest: colors[alliance].deep,
});

type BoxProps = {
  pad: ResultPad;
  alliance: Alliance;
  box: Box;
  label: string;
  /** A total's box is large, and names its teams. */
  teams?: number[];
  style: StyleProp<ViewStyle>;
};

function DigitBox({
  pad,
  alliance,
  box,
  label,
  teams,
  style,
}: BoxProps): ReactNode {
  const digits = pad.values[box];
  return (
    <Touchable
      role="radio"
      aria-checked={pad.box === box}
      aria-label={`${allianceNames[alliance]} ${label.toLowerCase()}: ${digits ?? "empty"}`}
      shades={shadesOf(alliance)}
      onPress={() => pad.choose(box)}
      style={[styles.box, style, pad.box === box && styles.chosen]}
    >
      <Txt
        kind={teams ? "count" : "heading"}
        center
        maxFontSizeMultiplier={1.2}
      >
        {digits ?? "–"}
      </Txt>
      {teams && (
        <Txt kind="badge" center maxFontSizeMultiplier={1.3}>
          {teams.join("  ")}
        </Txt>
      )}
    </Touchable>
  );
}

export function Totals({ open, pad }: Props): ReactNode {
  return (
    <Row style={styles.totals}>
      {alliances.map((alliance) => (
        <DigitBox
          key={alliance}
          pad={pad}
          alliance={alliance}
          box={`${alliance}Total`}
          label="total"
          teams={open.match[alliance]}
          style={styles.total}
        />
      ))}
    </Row>
  );
}

/** Red's cell, a label, and blue's cell. */
function Between({
  label,
  cell,
}: {
  label: string;
  cell(alliance: Alliance): ReactNode;
}): ReactNode {
  return (
    <Row>
      {cell("red")}
      <Txt kind="label" center maxFontSizeMultiplier={1.5} style={styles.fill}>
        {label}
      </Txt>
      {cell("blue")}
    </Row>
  );
}

function Bonuses({ open, pad: { values, draft } }: Props): ReactNode {
  const bonuses = open.figures.season.ranking?.bonuses ?? [];
  if (bonuses.length === 0 || open.match.level !== "qualification") return null;
  const earnedBy = (alliance: Alliance): string[] =>
    values[`${alliance}Bonuses`] ?? [];
  // Whoever ticks one bonus is reading them all, so those left unticked are known to be unearned.
  function tick(alliance: Alliance, key: string, on: boolean): void {
    const [redBonuses, blueBonuses] = alliances.map((side) =>
      side === alliance ? ticked(earnedBy(side), key, on) : earnedBy(side),
    );
    draft.edit({ redBonuses, blueBonuses });
  }
  return (
    <>
      {bonuses.map(({ key, label }) => (
        <Between
          key={key}
          label={label}
          cell={(alliance) => {
            const earned = earnedBy(alliance).includes(key);
            return (
              <Touchable
                role="checkbox"
                aria-checked={earned}
                aria-label={`${allianceNames[alliance]} earned ${label}`}
                shades={earned ? colors.accent : shadesOf(alliance)}
                onPress={() => tick(alliance, key, !earned)}
                style={styles.cell}
              >
                <Icon
                  name={earned ? "star-fill" : "star"}
                  color={earned ? colors.page : undefined}
                />
              </Touchable>
            );
          }}
        />
      ))}
      <CheckRow
        label="Neither earned a bonus"
        checked={
          values.redBonuses?.length === 0 && values.blueBonuses?.length === 0
        }
        onChange={(on) =>
          draft.edit({
            redBonuses: on ? [] : undefined,
            blueBonuses: on ? [] : undefined,
          })
        }
      />
    </>
  );
}

/** All that a result can hold besides its totals. */
export function Details({ open, pad }: Props): ReactNode {
  const { match, figures } = open;
  const { disqualified = [] } = pad.values;
  return (
    <>
      <Bonuses open={open} pad={pad} />
      {resultFigures(figures.season).map(({ figure, label }) => (
        <Between
          key={figure}
          label={label}
          cell={(alliance) => (
            <DigitBox
              pad={pad}
              alliance={alliance}
              box={`${alliance}${figure}`}
              label={label}
              style={styles.cell}
            />
          )}
        />
      ))}
      <RowsCard>
        {[...new Set([...match.red, ...match.blue, ...disqualified])].map(
          (team) => (
            <CheckRow
              key={team}
              label={`${team} was disqualified`}
              checked={disqualified.includes(team)}
              onChange={(on) =>
                pad.draft.edit({ disqualified: ticked(disqualified, team, on) })
              }
            />
          ),
        )}
      </RowsCard>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  box: { borderWidth: 3, borderColor: "transparent" },
  chosen: { borderColor: colors.text.white },
  totals: { alignItems: "stretch" },
  total: { flex: 1, paddingVertical: space.label },
  cell: { width: 80, alignItems: "center" },
});
