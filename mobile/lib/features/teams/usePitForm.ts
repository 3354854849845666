import { contentsOf } from "@toolbox/rules/competition";
import { sameValue } from "@toolbox/rules/merge";
import { rosterEdit, visitsAfter } from "@toolbox/rules/pits";
import { teamScoutId, type TeamScout } from "@toolbox/rules/records";
import type { PitQuestion } from "@toolbox/rules/season";
import { useEffect, useMemo, useRef, useState } from "react";
import { showToast } from "../../components/Toast";
import { NEW } from "../../editing/types";
import { useDraft, useDraftState } from "../../editing/useDraft";
import { useDraftForm, type DraftForm } from "../../editing/useDraftForm";
import type { Change, Edit } from "../../sync/types";
import { useCompetition, useContents } from "../../workspace/competition";
import { useWorkspace } from "../../workspace/hooks";
import { usePitQuestions } from "../../workspace/usePitQuestions";
import {
  fieldLabels,
  pitFormSchema,
  pitKind,
  readTeamNumber,
  type PitDraft,
  type PitFields,
  type PitValues,
} from "./pitForm";
import { usePitRecords, useRosterEntries } from "./usePits";

export type PitFormProps = {
  /** Without one it adds a team. */
  teamNumber?: number;
  /** The number may have been corrected. */
  onSaved(teamNumber: number): void;
  /** Nothing was typed but the number of a team that has a record. */
  onFound(teamNumber: number): void;
};

type PitForm = {
  draft: PitDraft;
  /** Names the draft among all of this phone's. */
  formKey: string;
  form: DraftForm<PitValues>;
  questions: PitQuestion[];
  /** Set while what was typed is shown beside the record that its number already has. */
  twice?: { added: PitFields; existing: TeamScout };
  saveUnder(teamNumber: number, fields: Change<"team-scouts">): Promise<void>;
  backToForm(): void;
};

type Named = Pick<PitValues, "teamName" | "location">;

/** As a new team's number is typed, its name and city follow, unless the user has typed their own. */
function useFilledIn(draft: PitDraft, { teamName, location }: Named): void {
  const filled = useRef({ teamName, location });
  useEffect(() => {
    const listed = { teamName, location };
    const { record, values } = draft.read();
    for (const field of ["teamName", "location"] as const)
      if (!record && values[field] === filled.current[field])
        draft.edit({ [field]: listed[field] });
    filled.current = listed;
  }, [draft, teamName, location]);
}

export function usePitForm({
  teamNumber,
  onSaved,
  onFound,
}: PitFormProps): PitForm {
  const { engine, workspace } = useWorkspace();
  const viewed = useContents();
  const isLookingBack = viewed.competitionId !== useCompetition()?.id;
  const entryOf = useRosterEntries(viewed.competition);
  const namedBy = (team = 0): Named => {
    const { name = "", city = "" } = entryOf(team) ?? {};
    return { teamName: name, location: city };
  };
  const id = teamNumber ? teamScoutId(workspace.id, teamNumber) : NEW;
  const draft = useDraft(pitKind, id, () => ({
    teamNumber: String(teamNumber ?? ""),
    ...namedBy(teamNumber),
  }));
  const state = useDraftState(draft, (whole) => whole);
  const { record, seasonId } = state;
  const listed = namedBy(readTeamNumber(state.values.teamNumber));
  useFilledIn(draft, listed);
  const questions = usePitQuestions(seasonId);
  const pits = usePitRecords();
  const [added, setAdded] = useState<PitFields>();
  const existing = added && pits.get(added.teamNumber);

  /** A record's id comes from its number, so correcting the number moves the record. */
  async function saveUnder(
    team: number,
    fields: Change<"team-scouts">,
  ): Promise<void> {
    const { records } = engine.store.getState();
    const { competition, teams, matches } = contentsOf(records, state);
    const { roster = {} } = competition ?? {};
    const as = teamScoutId(workspace.id, team);
    const moves = record !== undefined && as !== id;
    // Tidying the record of a team that isn't here is no visit.
    const isElsewhere =
      isLookingBack ||
      (matches.length + Object.keys(roster).length > 0 &&
        !teams.includes(teamNumber ?? team));
    const visited = teamNumber && isElsewhere ? undefined : competition;
    const earlier = [record, existing];
    const visits = visitsAfter(records.competitions, earlier, visited?.id);
    const also: Edit[] = [];
    if (moves)
      also.push({ name: "team-scouts", id, change: { deleted: true } });
    if (visited && roster[team]?.removed)
      also.push(rosterEdit(visited, [{ team }]));
    const { undo } = await draft.save(
      { ...fields, ...(visits && { visits }) },
      { as, also },
    );
    if (moves || existing) showToast(`Saved as team ${team}`, undo);
    setAdded(undefined);
    onSaved(team);
  }

  const form = useDraftForm(draft, {
    schema: useMemo(
      () => pitFormSchema({ id: seasonId, pitQuestions: questions }),
      [seasonId, questions],
    ),
    labels: {
      ...fieldLabels,
      ...Object.fromEntries(
        questions.map(({ key, label }) => [
          `answers.${seasonId}.${key}`,
          label,
        ]),
      ),
    },
    onSave(fields) {
      const other =
        fields.teamNumber !== teamNumber && pits.get(fields.teamNumber);
      if (!other) return saveUnder(fields.teamNumber, fields);
      // What the roster filled in was not typed, so it doesn't compete with the record's own name.
      const typed = { ...fields };
      for (const field of ["teamName", "location"] as const)
        if (typed[field] === listed[field]) typed[field] = "";
      const onlyNumber =
        !record && sameValue({ ...typed, teamNumber: "" }, pitKind.blank);
      if (!onlyNumber || other.deleted) return setAdded(typed);
      draft.discard();
      onFound(fields.teamNumber);
    },
  });

  return {
    draft,
    formKey: `${workspace.id}/${id}`,
    form,
    questions,
    twice: existing && { added, existing },
    saveUnder,
    backToForm: () => setAdded(undefined),
  };
}
