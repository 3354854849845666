import { matchLabel } from "@toolbox/rules/records";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { BelowTheFold } from "../../../components/BelowTheFold";
import type { EntryValues } from "../form";
import { formSchema } from "../formSchema";
import { useCanSetUp, useSetUp } from "../useSetUp";

export type Offer = { form: EntryValues; label: string; note?: string };
type Props = { onOffer(offer: Offer | undefined): void };

function Finder({ onOffer }: Props): ReactNode {
  const { form, job, reason } = useSetUp({ inUse: false });
  const { data } = formSchema.safeParse(form);
  const offer = data && {
    form,
    label: `Scout ${matchLabel(data)} · ${data.teamNumber}`,
    note: form.training
      ? "Training run"
      : (job ?? (reason && `${data.teamNumber}: ${reason}`)),
  };
  const report = useEffectEvent(() => onOffer(offer));
  const content = JSON.stringify(offer);
  useEffect(() => report(), [content]);
  useEffect(() => () => onOffer(undefined), [onOffer]);
  return null;
}

/** Draws nothing. It reports the robot to scout next, which needs the ratings, once its screen is showing. */
export function NextRobot(props: Props): ReactNode {
  return (
    useCanSetUp() && (
      <BelowTheFold>
        <Finder {...props} />
      </BelowTheFold>
    )
  );
}
