import type { Watched } from "@toolbox/rules/assignment";
import { stationLabel } from "@toolbox/rules/lineup";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { ListRow } from "../../../components/Card";
import { Segments, type Option } from "../../../components/Choices";
import { RowsCard } from "../../../components/RowsCard";
import { Txt } from "../../../components/Txt";
import { useCompetitionOf } from "../../../workspace/competition";
import { useSeason } from "../../../workspace/hooks";
import { useScoutSettings } from "../scoutSettings";
import type { SetUpState } from "../useSetUp";
import { Marks, ReplayMark } from "./Marks";
import { LevelFields } from "./MatchFields";
import { StartPosition } from "./StartPosition";

const sides: Option<Watched["alliance"] | undefined>[] = [
  { value: undefined, label: "Any robot" },
  { value: "red", label: "Red only" },
  { value: "blue", label: "Blue only" },
];
const seats = [
  { value: 0, label: "Audience" },
  { value: 270, label: "Red side" },
  { value: 90, label: "Blue side" },
  { value: 180, label: "Rear" },
];

export function KeptStation({ keepTo }: Pick<SetUpState, "keepTo">): ReactNode {
  const kept = useStore(useScoutSettings(), ({ station }) => station);
  return (
    <>
      <Segments
        label="In every match I watch"
        options={sides}
        value={kept?.alliance}
        onChange={(alliance) => keepTo(alliance && { alliance })}
      />
      {kept && (
        <Segments
          label="Station"
          hideLabel
          options={[undefined, 1, 2].map((position) => ({
            value: position,
            label: position ? stationLabel({ ...kept, position }) : "Either",
          }))}
          value={kept.position}
          onChange={(position) => keepTo({ ...kept, position })}
        />
      )}
      <Txt>With no signal, two scouts should take one alliance each.</Txt>
    </>
  );
}

export function StartChoice({ form, change }: SetUpState): ReactNode {
  const season = useSeason();
  const settings = useScoutSettings();
  const turn = useStore(settings, (state) => state.turn);
  return (
    <>
      <Txt kind="label">Tap where the robot starts</Txt>
      <StartPosition
        season={season}
        turn={turn}
        value={form.startPosition}
        onChange={(startPosition) => change({ startPosition })}
      />
      <Segments
        label="Where I sit"
        options={seats}
        value={turn}
        onChange={(value) => void settings.update({ turn: value })}
      />
    </>
  );
}

/** The choices that most matches don't need. */
export function SetUpOptions({
  setUp: { form, change },
  onChooseCompetition,
}: {
  setUp: SetUpState;
  onChooseCompetition(): void;
}): ReactNode {
  const competition = useCompetitionOf(form.competitionId);
  return (
    <>
      <LevelFields form={form} onChange={change} />
      <RowsCard>
        <Marks form={form} onChange={change} />
        <ReplayMark form={form} onChange={change} />
      </RowsCard>
      <ListRow
        title={competition?.name ?? "No competition chosen"}
        detail={competition ? undefined : "You can scout now and choose later."}
        onPress={onChooseCompetition}
      />
    </>
  );
}
