/** A failure that whoever runs the server can put right. The command prints it without a stack. */
export class PlainError extends Error {}

export function reasonOf(error: unknown): string {
  // Node reports a refused connection to a name with several addresses as an empty AggregateError.
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
