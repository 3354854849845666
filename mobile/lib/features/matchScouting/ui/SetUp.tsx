import { findLineupMatch, stationOf, teamAt } from "@toolbox/rules/lineup";
import { parseWholeNumber } from "@toolbox/rules/typed";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "../../../components/Button";
import { ListRow } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { useDraft } from "../../../editing/useDraft";
import { useCompetition, useMatches } from "../../../workspace/competition";
import { useSeason } from "../../../workspace/hooks";
import { beginMatch, entryKind, typedMatch, type EntryForm } from "../form";
import { formSchema } from "../formSchema";
import { useScoutSettings } from "../scoutSettings";
import { useNextForm } from "../useNextForm";
import { Marks } from "./Marks";
import { MatchFields } from "./MatchFields";
import { StartPosition } from "./StartPosition";

const seats = [
  { value: 0, label: "Audience" },
  { value: 270, label: "Red side" },
  { value: 90, label: "Blue side" },
  { value: 180, label: "Rear" },
];

export function SetUp({
  onChooseCompetition,
}: {
  onChooseCompetition(): void;
}): ReactNode {
  const draft = useDraft(entryKind);
  const season = useSeason();
  const competition = useCompetition();
  const matches = useMatches(competition?.id);
  const store = useScoutSettings();
  const state = useStore(store);
  const [typed, setTyped] = useState<Partial<EntryForm>>(() =>
    draft.read().unsaved ? draft.read().values : {},
  );
  const [tried, setTried] = useState(false);
  const form = {
    ...useNextForm(),
    ...typed,
    competitionId: competition?.id,
  };
  const { error } = formSchema.safeParse(form);
  const errorOf = (field: string): string | undefined =>
    tried
      ? error?.issues.find(({ path }) => path[0] === field)?.message
      : undefined;
  const lineupMatch = (of: EntryForm) =>
    findLineupMatch(matches, typedMatch(of));
  const match = lineupMatch(form);
  const station = match && stationOf(match, parseWholeNumber(form.teamNumber));

  function change(next: Partial<EntryForm>): void {
    // The scout keeps their station when they pick another match.
    const seat = station ?? state.station;
    const other =
      (next.level ?? next.matchNumber) !== undefined &&
      lineupMatch({ ...form, ...next });
    const team = other && seat && teamAt(other, seat);
    setTyped({
      ...typed,
      // A team goes with the match on screen, whatever entries arrive next.
      ...(next.teamNumber && {
        level: form.level,
        matchNumber: form.matchNumber,
      }),
      ...next,
      ...(team ? { teamNumber: String(team), alliance: seat.alliance } : {}),
    });
  }
  function go(): void {
    setTried(true);
    if (error) throw new Error("Check the match and team numbers.");
    if (station) void store.update({ station });
    beginMatch(draft, form);
  }

  return (
    <Pane
      footer={
        <Button
          variant="accent"
          label={form.noShow ? "Review no-show" : "Scout this match"}
          onPress={go}
        />
      }
    >
      <ListRow
        title={competition?.name ?? "No competition chosen"}
        detail={competition ? undefined : "You can scout now and choose later."}
        onPress={onChooseCompetition}
      />
      <MatchFields form={form} onChange={change} errorOf={errorOf} />
      <Marks form={form} onChange={change} />
      <Segments
        label="Where I sit"
        options={seats}
        value={state.turn}
        onChange={(turn) => void store.update({ turn })}
      />
      <Txt kind="label">Tap where the robot starts (optional)</Txt>
      <StartPosition
        season={season}
        turn={state.turn}
        value={form.startPosition}
        onChange={(startPosition) => change({ startPosition })}
      />
    </Pane>
  );
}
