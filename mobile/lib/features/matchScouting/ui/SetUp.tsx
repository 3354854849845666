import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Loading } from "../../../components/Loading";
import { Pane } from "../../../components/Pane";
import { useWorkspace } from "../../../workspace/hooks";
import { ResultOffer } from "../../matches";
import { ScoutingAs } from "../../profile";
import { beginMatch } from "../form";
import { formSchema } from "../formSchema";
import { useIsCutOff } from "../useIsCutOff";
import { useCanSetUp, useSetUp } from "../useSetUp";
import { DoubleWarning } from "./DoubleWarning";
import { MatchFields, RobotChoice } from "./MatchFields";
import { RobotCard } from "./RobotCard";
import { KeptStation, SetUpOptions, StartChoice } from "./SetUpOptions";

type Props = {
  onChooseCompetition(): void;
  onEnterResult(matchId: string): void;
};

function SetUpForm({ onChooseCompetition, onEnterResult }: Props): ReactNode {
  const hasName = useWorkspace().user.displayName !== "";
  const setUp = useSetUp({ inUse: true });
  const { draft, form, job, reason, change } = setUp;
  const [unfolded, setUnfolded] = useState(false);
  // A scout who takes another robot may be making way for a teammate.
  const [tookAnother, setTookAnother] = useState(false);
  const isCutOff = useIsCutOff();
  const mayShare = tookAnother || (isCutOff && form.step === "setup");
  const [tried, setTried] = useState(false);
  const { error } = formSchema.safeParse(form);
  // It is decided once, so that the fields don't move while they are typed in.
  const [byHand] = useState(!setUp.isNextListed || !reason);

  function go(): void {
    if (!error) return beginMatch(draft, form);
    setTried(true);
    setUnfolded(unfolded || !byHand);
    throw new Error("Check the match and team numbers.");
  }
  const fields = (
    <MatchFields
      form={form}
      onChange={change}
      errorOf={(field) =>
        error?.issues.find(({ path }) => tried && path[0] === field)?.message
      }
    />
  );

  return (
    <Pane
      width="main"
      footer={
        <Button
          variant="accent"
          label={form.noShow ? "Review no-show" : "Scout this match"}
          onPress={go}
        />
      }
    >
      <RobotCard form={form} reason={job ?? reason} onChange={change}>
        {byHand && fields}
        <RobotChoice
          form={form}
          onChange={(robot) => {
            change(robot);
            setTookAnother(true);
          }}
        />
        <DoubleWarning form={form} />
      </RobotCard>
      <Button
        variant="plain"
        icon={unfolded ? "keyboard_arrow_up" : "keyboard_arrow_down"}
        label={unfolded ? "Fewer options" : "More options"}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded && <StartChoice {...setUp} />}
      {unfolded && !byHand && fields}
      {(unfolded || mayShare) && setUp.isNextListed && (
        <KeptStation keepTo={setUp.keepTo} />
      )}
      {(unfolded || !hasName) && <ScoutingAs />}
      {unfolded ? (
        <SetUpOptions setUp={setUp} onChooseCompetition={onChooseCompetition} />
      ) : (
        <ResultOffer variant="plain" onOpen={onEnterResult} />
      )}
    </Pane>
  );
}

export function SetUp(props: Props): ReactNode {
  return useCanSetUp() ? <SetUpForm {...props} /> : <Loading />;
}
