import type { Scope } from "@toolbox/rules/competition";
import { limits } from "@toolbox/rules/records";
import {
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
} from "react";
import { CheckRow } from "../../../components/Choices";
import { Field } from "../../../components/Field";
import { RowsCard } from "../../../components/RowsCard";
import { ErrorText } from "../../../components/Txt";
import { useFailure } from "../../../components/useAction";
import { useDraftState } from "../../../editing/useDraft";
import type { Candidate } from "../candidates";
import { useRemarksDraft } from "../typedRemarks";
import type { PickActions } from "../usePickActions";

const pauseMs = 1000;

type LineProps = Pick<ComponentProps<typeof Field>, "label" | "placeholder"> & {
  value: string;
  onChange(text: string): void;
};

function Line({ value, onChange, ...field }: LineProps): ReactNode {
  const [typed, setTyped] = useState(value);
  return (
    <Field
      {...field}
      // Saving trims the text, which must not take away the space before the next word.
      value={typed.trim() === value ? typed : value}
      maxLength={limits.shortText}
      returnKeyType="done"
      onChangeText={(text) => {
        setTyped(text);
        onChange(text);
      }}
    />
  );
}

type Props = { scope: Scope; candidate: Candidate; actions: PickActions };

/** A team's ticks and texts. They have no Save button: a text is saved when typing pauses. */
export function RemarkFields({ scope, candidate, actions }: Props): ReactNode {
  const { team, shortlistRank } = candidate;
  const { report, error } = useFailure();
  const draft = useRemarksDraft(scope, candidate);
  const { note, doNotPick } = useDraftState(draft, ({ values }) => values);
  const writeError = useDraftState(draft, (state) => state.writeError);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);
  const untickedReason = useRef("");

  function type(text: { note: string } | { doNotPick: string }): void {
    draft.edit(text);
    clearTimeout(pause.current);
    pause.current = setTimeout(() => report(actions.saveTyped()), pauseMs);
  }

  async function ruleOut(isOut: boolean): Promise<void> {
    if (!isOut) untickedReason.current = doNotPick ?? "";
    await actions.saveTyped();
    await actions.change(team, {
      doNotPick: isOut ? untickedReason.current : null,
    });
  }

  return (
    <>
      <RowsCard>
        <CheckRow
          label="On the shortlist"
          checked={shortlistRank !== undefined}
          onChange={(listed) => report(actions.setListed(team, listed))}
        />
        <CheckRow
          label="Do not pick"
          checked={doNotPick !== undefined}
          onChange={(isOut) => report(ruleOut(isOut))}
        />
      </RowsCard>
      {doNotPick !== undefined && (
        <Line
          label="Why not"
          value={doNotPick}
          onChange={(text) => type({ doNotPick: text })}
        />
      )}
      <Line
        label="Note"
        placeholder="Shows on the team’s row"
        value={note}
        onChange={(text) => type({ note: text })}
      />
      <ErrorText>{error ?? writeError}</ErrorText>
    </>
  );
}
