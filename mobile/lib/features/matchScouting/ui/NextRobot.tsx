import { matchLabel } from "@toolbox/rules/records";
import { parseWholeNumber } from "@toolbox/rules/typed";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useWhileInFront } from "../../../components/useWhileInFront";
import { DraftsGate } from "../../../editing/DraftsGate";
import { useDraft } from "../../../editing/useDraft";
import { useHasSeason } from "../../../workspace/hooks";
import { beginMatch, entryKind, formTitle, typedMatch } from "../form";
import { formSchema } from "../formSchema";
import { useCanSetUp, useSetUp } from "../useSetUp";

/** Without `begin`, its match is already in progress. */
export type Offer = { label: string; note?: string; begin?(): void };
type Props = { onOffer(offer: Offer | undefined): void };

function Finder({ onOffer }: Props): ReactNode {
  const { draft, form, isTyped, job, reason } = useSetUp({ inUse: false });
  // The line-up's own robot needs no check, and a launch's first one takes longer than the ratings.
  const isWhole = !isTyped || formSchema.safeParse(form).success;
  const team = parseWholeNumber(form.teamNumber);
  const offer =
    !isWhole || !team
      ? undefined
      : {
          begin: () => beginMatch(draft, form),
          label: `Scout ${matchLabel(typedMatch(form))} · ${team}`,
          note: form.training
            ? "Training run"
            : (job ?? (reason && `${team}: ${reason}`)),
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
  const { subscribe, read: getState } = useDraft(entryKind);
  // It stays under the live match, whose steps and save must not redraw it.
  const begun = useWhileInFront({ subscribe, getState }, ({ values }) =>
    (values.step ?? "setup") === "setup" ? undefined : formTitle(values),
  );
  const hasSeason = useHasSeason();
  const canSetUp = useCanSetUp() && hasSeason;
  if (begun) return <Resume title={begun} {...props} />;
  return canSetUp && <Finder {...props} />;
}

/** Draws nothing. It reports the match in progress, or the robot to scout next. */
export function NextRobot(props: Props): ReactNode {
  return (
    <DraftsGate quiet>
      <BegunOrNext {...props} />
    </DraftsGate>
  );
}
