/** What follows the `#` is never sent to the host, so no log holds a join code. */
export function joinAddress(): string {
  return location.origin + "/app/join/#";
}
