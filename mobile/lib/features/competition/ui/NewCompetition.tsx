import { lightFormat } from "date-fns/lightFormat";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "../../../components/Button";
import { CheckRow } from "../../../components/Choices";
import { Pane } from "../../../components/Pane";
import { useCompetition } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { addCompetition } from "../actions";
import { DetailsFields, useDetailsForm } from "./DetailsFields";
import { TakeInQuestion, useLooseWork } from "./TakeIn";

export function NewCompetition({ onDone }: { onDone(): void }): ReactNode {
  const session = useWorkspace();
  const current = useCompetition();
  const loose = useLooseWork();
  const [today] = useState(() => lightFormat(new Date(), "yyyy-MM-dd"));
  const { control, handleSubmit } = useDetailsForm({
    name: "",
    date: today,
    tier: "regular",
  });
  const date = useWatch({ control, name: "date" });
  const [answer, setAnswer] = useState<boolean>();
  const [takingInto, setTakingInto] = useState<string>();
  const weAreThere = answer ?? (date === today || !current);

  const add = handleSubmit(async (details) => {
    const id = await addCompetition(session, details, weAreThere);
    if (weAreThere && loose) setTakingInto(id);
    else onDone();
  });

  return (
    <Pane
      footer={
        <Button
          variant="accent"
          label="Add competition"
          onPress={() => add()}
        />
      }
    >
      <DetailsFields control={control} />
      <CheckRow
        label="We are here now"
        detail="New scouting goes into it, on every teammate’s phone."
        checked={weAreThere}
        onChange={setAnswer}
      />
      {takingInto && (
        <TakeInQuestion competitionId={takingInto} onClose={onDone} />
      )}
    </Pane>
  );
}
