import type { z } from "zod";

export type Refusal = {
  outcome: "refused";
  /** After a 426 the app keeps the write, and sends it again once it or the server is updated. */
  status: 413 | 422 | 426;
  code: string;
  message: string;
};

function describeIssue(issue: z.core.$ZodIssue): string {
  const { message } =
    (issue.code === "invalid_key" && issue.issues[0]) || issue;
  const sentence = message.endsWith(".") ? message : `${message}.`;
  return issue.path.length > 0
    ? `${issue.path.join(".")}: ${sentence}`
    : sentence;
}

export function describeIssues(error: z.ZodError): string {
  return error.issues.slice(0, 5).map(describeIssue).join(" ").slice(0, 1000);
}

/** Thrown by a step of `applyWrite`, which returns it as a `Refusal`. */
export class Refused extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status: Refusal["status"] = 422,
  ) {
    super(message);
  }
}

export function valid<Parsed>(result: z.ZodSafeParseResult<Parsed>): Parsed {
  if (!result.success)
    throw new Refused("invalid", describeIssues(result.error));
  return result.data;
}
