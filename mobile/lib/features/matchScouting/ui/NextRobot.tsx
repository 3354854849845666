import { matchLabel } from "@toolbox/rules/records";
import { parseWholeNumber } from "@toolbox/rules/typed";
import {
  use,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from "react";
import { InFront } from "../../../components/screenContext";
import { DraftsGate } from "../../../editing/DraftsGate";
import { useDraft, useDraftState } from "../../../editing/useDraft";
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
  // It stays under the live match, whose steps must not redraw it.
  const latest = useDraftState(useDraft(entryKind), ({ values }) =>
    (values.step ?? "setup") === "setup" ? undefined : formTitle(values),
  );
  // The next robot takes new ratings, which a save under another screen needn't wait for.
  const [begun, setBegun] = useState(latest);
  const inFront = use(InFront);
  if (latest !== begun && (latest || inFront)) setBegun(latest);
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
