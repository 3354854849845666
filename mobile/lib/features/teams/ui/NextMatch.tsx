import { stationOf } from "@toolbox/rules/lineup";
import { forecastText } from "@toolbox/rules/rating";
import { labelOf } from "@toolbox/rules/records";
import { allianceNames } from "@toolbox/rules/scoring";
import { counted } from "@toolbox/rules/text";
import type { ReactNode } from "react";
import { Badge, ListRow } from "../../../components/Card";
import { useWorkspace } from "../../../workspace/hooks";
import type { Figures } from "../../figures";
import { dotted } from "../../matches";

type Props = { figures: Figures; team: number; onOpen(matchId: string): void };

export function NextMatch({ figures, team, onOpen }: Props): ReactNode {
  const { teamNumber: ourTeam } = useWorkspace().workspace;
  const toCome = figures.matches.slice(figures.playedCount);
  const match = toCome.find((one) => stationOf(one, team));
  const alliance = match && stationOf(match, team)?.alliance;
  if (!match || !alliance) return null;
  const ahead = toCome.indexOf(match);
  const partners = match[alliance]
    .filter((other) => other !== team)
    .map((other) => (other === ourTeam ? "us" : other))
    .join(" and ");
  const ours = stationOf(match, ourTeam)?.alliance;
  const forecast = figures.forecastOf(match);
  return (
    <ListRow
      left={<Badge label={labelOf(match)} alliance={alliance} />}
      title={
        ahead === 0
          ? "Next match: up now"
          : `Next match: in ${counted(ahead, "match", "matches")}`
      }
      detail={dotted(
        `${allianceNames[alliance]}${partners && ` with ${partners}`}`,
        ours && ours !== alliance && "Against us",
        forecast && forecastText(forecast, alliance),
      )}
      onPress={() => onOpen(match.id)}
    />
  );
}
