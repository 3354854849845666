import { matchLabel } from "@toolbox/rules/records";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { BelowTheFold } from "../../../components/BelowTheFold";
import { DraftsGate } from "../../../editing/DraftsGate";
import { useDraft, useDraftState } from "../../../editing/useDraft";
import { useHasSeason } from "../../../workspace/hooks";
import { beginMatch, entryKind, formTitle } from "../form";
import { formSchema } from "../formSchema";
import { useCanSetUp, useSetUp } from "../useSetUp";

/** Without `begin`, its match is already in progress. */
export type Offer = { label: string; note?: string; begin?(): void };
type Props = { onOffer(offer: Offer | undefined): void };

function Finder({ onOffer }: Props): ReactNode {
  const { draft, form, job, reason } = useSetUp({ inUse: false });
  const { data } = formSchema.safeParse(form);
  const offer = data && {
    begin: () => beginMatch(draft, form),
    label: `Scout ${matchLabel(data)} · ${data.teamNumber}`,
    note: form.training
      ? "Training run"
      : (job ?? (reason && `${data.teamNumber}: ${reason}`)),
  };
  const report = useEffectEvent(() => onOffer(offer));
  const content = JSON.stringify([offer, form]);
  useEffect(() => report(), [content, draft]);
  useEffect(() => () => onOffer(undefined), [onOffer]);
  return null;
}

function Resume({ title, onOffer }: Props & { title: string }): null {
  useEffect(() => {
    onOffer({ label: `Resume ${title}` });
    return () => onOffer(undefined);
  }, [title, onOffer]);
  return null;
}

function BegunOrNext(props: Props): ReactNode {
  // It stays under the live match, whose steps must not redraw it.
  const begun = useDraftState(useDraft(entryKind), ({ values }) =>
    (values.step ?? "setup") === "setup" ? undefined : formTitle(values),
  );
  const hasSeason = useHasSeason();
  const canSetUp = useCanSetUp() && hasSeason;
  if (begun) return <Resume title={begun} {...props} />;
  return (
    canSetUp && (
      <BelowTheFold>
        <Finder {...props} />
      </BelowTheFold>
    )
  );
}

/** Draws nothing. It reports the match in progress or, once its screen is showing, the robot to scout next. */
export function NextRobot(props: Props): ReactNode {
  return (
    <DraftsGate quiet>
      <BegunOrNext {...props} />
    </DraftsGate>
  );
}
