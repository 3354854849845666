import type { Competition } from "@toolbox/rules/records";
import { readPostedOrder } from "@toolbox/rules/standings";
import { ordinal } from "@toolbox/rules/stats";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { colors, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Segments } from "../../../components/Choices";
import { FormField } from "../../../components/FormField";
import { Pane } from "../../../components/Pane";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { SaveButton } from "../../../editing/buttons";
import { DraftNotice } from "../../../editing/DraftNotice";
import { useDraftForm } from "../../../editing/useDraftForm";
import { usePartDraft } from "../../../editing/usePartDraft";
import { useFiguresOf } from "../../figures";

type Values = { order: string; isFinal?: boolean };
type Props = { competition: Competition; onSaved(): void };

/** The event's own order, tapped in from its display or pasted. It overrides ours. */
export function PostedOrder({ competition, onSaved }: Props): ReactNode {
  const { id, postedOrder } = competition;
  const figures = useFiguresOf(id);
  const after = figures.lastQualification;
  const qualifications = figures.matches.filter(
    ({ level }) => level === "qualification",
  );
  const isMidway =
    after > 0 && qualifications.some(({ number }) => number > after);
  // Our own order is close to the posted one, so most taps are on the next team along.
  const offered = [...figures.standings]
    .sort((a, b) => a.rankByResults - b.rankByResults)
    .map(({ team }) => team);
  const known = qualifications.some(({ red }) => red.length > 0)
    ? figures.contents.teams
    : [];

  const { draft, finish } = usePartDraft<"competitions", Values>(
    "competitions",
    `${id}-order`,
    useMemo(
      () => ({ order: postedOrder?.teams.join(" ") ?? "" }),
      [postedOrder],
    ),
  );
  const wasFinal = Boolean(postedOrder?.teams.length) && !postedOrder?.after;
  const form = useDraftForm(draft, {
    labels: { order: "Teams in order" },
    schema: z.object({
      isFinal: z.boolean().default(wasFinal),
      order: z.string().transform((text, context) => {
        const { teams, problem } = readPostedOrder(text, known);
        if (problem) context.addIssue(problem);
        return teams;
      }),
    }),
    async onSave({ order: teams, isFinal }) {
      const change = {
        postedOrder: { teams, ...(isMidway && !isFinal && { after }) },
      };
      await finish(
        { name: "competitions", id, change },
        `Posted order ${teams.length > 0 ? "saved" : "removed"}`,
      );
      onSaved();
    },
  });
  const { teams, problem } = readPostedOrder(form.values.order, known);
  function toggle(team: number): void {
    const now = readPostedOrder(draft.read().values.order, known).teams;
    const next = now.includes(team)
      ? now.filter((other) => other !== team)
      : [...now, team];
    draft.edit({ order: next.join(" ") });
  }

  return (
    <Pane footer={<SaveButton form={form} />}>
      <DraftNotice draft={draft} />
      <Txt>
        {offered.length > 0 ? "Tap" : "Type"} the teams as {competition.name}{" "}
        ranks them, first to last. The first few are enough.
      </Txt>
      {isMidway && (
        <Segments
          label="Posted"
          hideLabel
          options={[
            { value: false, label: `After Q${after}` },
            { value: true, label: "Final order" },
          ]}
          value={form.values.isFinal ?? wasFinal}
          onChange={(isFinal) => draft.edit({ isFinal })}
        />
      )}
      <View style={styles.teams}>
        {offered.map((team) => {
          const rank = teams.indexOf(team) + 1;
          const ink = rank > 0 ? colors.page : undefined;
          return (
            <Touchable
              key={team}
              role="checkbox"
              aria-checked={rank > 0}
              aria-label={rank > 0 ? `${team}, ${ordinal(rank)}` : String(team)}
              // A tap rewrites the text, which would lose whatever follows its problem.
              disabled={problem !== undefined}
              shades={rank > 0 ? colors.accent : colors.neutral}
              onPress={() => toggle(team)}
              style={styles.team}
            >
              {rank > 0 && (
                <Txt
                  kind="badge"
                  center
                  color={ink}
                  maxFontSizeMultiplier={1.2}
                >
                  {ordinal(rank)}
                </Txt>
              )}
              <Txt
                kind="control"
                center
                color={ink}
                maxFontSizeMultiplier={1.2}
              >
                {team}
              </Txt>
            </Touchable>
          );
        })}
      </View>
      <FormField
        control={form.control}
        name="order"
        label="Teams in order"
        hint="You can also paste the event’s table of ranks here."
        multiline
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        error={problem}
      />
      {form.values.order !== "" && (
        <Button
          variant="plain"
          label="Start again"
          onPress={() => draft.edit({ order: "" })}
        />
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  teams: { flexDirection: "row", flexWrap: "wrap", gap: space.label },
  team: { flexGrow: 1, width: "22%", maxWidth: "24%", height: 52 },
});
