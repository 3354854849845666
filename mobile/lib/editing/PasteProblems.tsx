import type { ParsedLineup } from "@toolbox/rules/lineupText";
import type { ReactNode } from "react";
import { colors } from "../colors";
import { Card } from "../components/Card";
import { Txt } from "../components/Txt";

const problemsShown = 20;

export function PasteProblems({
  problems,
  isJson,
}: Pick<ParsedLineup, "problems"> & { isJson: boolean }): ReactNode {
  if (problems.length === 0) return null;
  return (
    <Card heading="Not understood">
      {problems.slice(0, problemsShown).map(({ line, reason }, index) => (
        <Txt key={index} color={colors.text.error}>
          {isJson ? "Item" : "Line"} {line}: {reason}
        </Txt>
      ))}
      {problems.length > problemsShown && (
        <Txt>And {problems.length - problemsShown} more.</Txt>
      )}
    </Card>
  );
}
