import { splitToFit } from "@toolbox/rules/scouting";
import { useDraftState } from "../../editing/useDraft";
import { useDraftForm, type DraftForm } from "../../editing/useDraftForm";
import { useSeason } from "../../workspace/hooks";
import type { EntryDraft, EntryValues } from "./form";
import { formSchema, labels, type EntryFields } from "./formSchema";

export function useEntryForm(
  draft: EntryDraft,
  save: (fields: EntryFields) => Promise<void>,
): DraftForm<EntryValues> {
  const season = useSeason(useDraftState(draft, (state) => state.seasonId));
  return useDraftForm(draft, {
    schema: formSchema,
    labels,
    onSave(fields) {
      const { record, values } = draft.read();
      const untouched = values.events === record?.events;
      return save(
        untouched
          ? fields
          : { ...fields, events: splitToFit(season, fields.events) },
      );
    },
  });
}
