// One file, so that the web app fetches them as one script.
import type { ComponentType, ReactNode } from "react";
import { useHasSeason } from "../../../workspace/hooks";
import { NextMatch as NextMatchCard } from "./NextMatch";
import { OnTheField as FieldList } from "./OnTheField";
import { OurRank as RankText } from "./OurFigures";

/** Without the season's rules, Home must still lead to Hand over and Settings. */
function withSeasonOnly<Props extends object>(
  Part: ComponentType<Props>,
): ComponentType<Props> {
  return function WithSeasonOnly(props: Props): ReactNode {
    return useHasSeason() && <Part {...props} />;
  };
}

export { StatusPill } from "../../syncStatus";
export { Notices } from "./Notices";
export const NextMatch = withSeasonOnly(NextMatchCard);
export const OnTheField = withSeasonOnly(FieldList);
export const OurRank = withSeasonOnly(RankText);
