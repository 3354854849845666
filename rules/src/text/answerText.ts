/** A pit answer as people read it. Empty where there is none. */
export function answerText(
  answer: boolean | number | string | readonly string[] | undefined,
): string {
  if (typeof answer === "boolean") return answer ? "Yes" : "No";
  return Array.isArray(answer) ? answer.join(", ") : String(answer ?? "");
}
