import { idForCompetition } from "@toolbox/rules/competition";
import { queueEdits } from "@toolbox/rules/schedule";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { space } from "../../../colors";
import { CheckRow, Segments } from "../../../components/Choices";
import { FormField } from "../../../components/FormField";
import { Pane } from "../../../components/Pane";
import { showToast } from "../../../components/Toast";
import { ErrorText, Txt } from "../../../components/Txt";
import { DateTimeInput } from "../../../device/dateTime";
import { SaveButton } from "../../../editing/buttons";
import { DraftNotice } from "../../../editing/DraftNotice";
import { NEW } from "../../../editing/types";
import { useDraft, useDraftState } from "../../../editing/useDraft";
import { useDraftForm } from "../../../editing/useDraftForm";
import {
  useCompetition,
  useCompetitionOf,
  useMatches,
} from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { arrivalAt } from "../actions";
import { competitionDraft, detailsSchema, type Details } from "../form";
import { tierOptions } from "../words";
import { TakeInQuestion, useLooseWork } from "./TakeIn";
import { TimeZoneField } from "./TimeZoneField";

const labels = { name: "Competition name", date: "First day" };
const dayAt = (time: number): string =>
  Number.isFinite(time) ? lightFormat(time, "yyyy-MM-dd") : "";

type Props = { id: string; onDone(): void };

export function CompetitionForm({ id, onDone }: Props): ReactNode {
  const session = useWorkspace();
  const current = useCompetition();
  const loose = useLooseWork();
  const [today] = useState(() => dayAt(Date.now()));
  const saved = useCompetitionOf(id);
  const matches = useMatches(id);
  const [takingInto, setTakingInto] = useState<string>();
  const draft = useDraft(competitionDraft, id, () => ({ date: today }));
  const weAreThere = useDraftState(
    draft,
    ({ values }) => values.weAreThere ?? (values.date === today || !current),
  );

  /** One with the same name and day is opened instead, or brought back, with all that it holds. */
  async function add(details: Details): Promise<void> {
    const { competitions } = session.engine.store.getState().records;
    const as = idForCompetition(competitions, {
      ...details,
      seasonId: draft.read().seasonId,
    });
    const existing = competitions.get(as);
    await draft.save(
      {
        ...(!existing && details),
        ...(weAreThere && arrivalAt(session, existing ?? details)),
      },
      { as },
    );
    if (existing)
      showToast(
        `${existing.name} ${existing.deleted ? "is back" : "was already in the list"}`,
      );
    if (weAreThere && loose) setTakingInto(as);
    else onDone();
  }

  async function change(details: Details): Promise<void> {
    const also = saved && queueEdits(saved, { ...saved, ...details }, matches);
    await draft.save(details, { also });
    onDone();
  }

  const form = useDraftForm(draft, {
    schema: detailsSchema,
    labels,
    onSave: id === NEW ? add : change,
  });
  const { date, tier, timeZone } = form.values;
  if (takingInto)
    return <TakeInQuestion competitionId={takingInto} onClose={onDone} />;
  const addLabel = weAreThere ? "Add and choose" : "Add";

  return (
    <Pane
      footer={<SaveButton form={form} label={id === NEW ? addLabel : "Save"} />}
    >
      <DraftNotice draft={draft} />
      <FormField control={form.control} name="name" label={labels.name} />
      <View style={{ gap: space.label }}>
        <Txt kind="label">{labels.date}</Txt>
        <DateTimeInput
          dayOnly
          label={labels.date}
          value={parseISO(date).getTime()}
          onChange={(time) => draft.edit({ date: dayAt(time) })}
        />
        <ErrorText>{form.errorOf("date")}</ErrorText>
      </View>
      <Segments
        label="Tier, for ranking points"
        options={tierOptions}
        value={tier}
        onChange={(chosen) => draft.edit({ tier: chosen })}
      />
      {id === NEW && (
        <CheckRow
          label="We are here now"
          detail="New scouting goes into it, on every teammate’s phone."
          checked={weAreThere}
          onChange={(checked) => draft.edit({ weAreThere: checked })}
        />
      )}
      <TimeZoneField
        value={timeZone}
        onChange={(chosen) => draft.edit({ timeZone: chosen })}
      />
    </Pane>
  );
}
