// One file, so that the web app fetches them as one script.
import type { ComponentType, ReactNode } from "react";
import { useHasSeason } from "../../../workspace/hooks";
import { NextStep as StepRow } from "./NextStep";
import { OnTheField as FieldList } from "./OnTheField";

/** Without the season's rules, Home must still lead to Hand over and Settings. */
function withSeasonOnly<Props extends object>(
  Part: ComponentType<Props>,
): ComponentType<Props> {
  return function WithSeasonOnly(props: Props): ReactNode {
    return useHasSeason() && <Part {...props} />;
  };
}

export { StatusPill } from "../../syncStatus";
export { MarkDone } from "./MarkDone";
export { Notices } from "./Notices";
export const NextStep = withSeasonOnly(StepRow);
export const OnTheField = withSeasonOnly(FieldList);
