import { findCompetition, matchEdit } from "@toolbox/rules/competition";
import { findLineupMatch, matchRefOf } from "@toolbox/rules/lineup";
import { sameValue } from "@toolbox/rules/merge";
import type {
  CrewMember,
  HeldRecords,
  Match,
  MatchRecord,
} from "@toolbox/rules/records";
import { crewKey, type Scouts } from "@toolbox/rules/rota";
import type { Edit } from "../../sync/types";

/** Adds someone to a competition's crew, or changes them. */
export function joinEdit(id: string, member: CrewMember): Edit {
  return {
    name: "competitions",
    id,
    units: { [`crew.${crewKey(member.name)}`]: member },
  };
}

/** Takes someone off the crew, also where a competition that was merged into this one lists them. */
export function leaveEdits(
  held: HeldRecords["competitions"],
  competitionId: string,
  name: string,
): Edit[] {
  const key = crewKey(name);
  return [...held.values()]
    .filter(
      ({ id, crew }) =>
        crew?.[key] && findCompetition(held, id)?.id === competitionId,
    )
    .map(({ id }) => ({
      name: "competitions",
      id,
      units: { [`crew.${key}`]: null },
    }));
}

/** Only the cells that differ are written, so a teammate's change to another one stands. */
export function rotaEdits(
  lineup: readonly MatchRecord[],
  rota: Iterable<[Match, Scouts]>,
): Edit[] {
  return [...rota].flatMap(([match, scouts]) => {
    const stored = findLineupMatch(lineup, matchRefOf(match));
    return stored && !sameValue(stored.scouts, scouts)
      ? matchEdit(stored, { scouts })
      : [];
  });
}
