import { randomInt } from "node:crypto";
import { joinCodeAlphabet } from "@toolbox/rules/api";
import type { Db } from "../db/tables";

export function randomCode(length: number): string {
  return Array.from(
    { length },
    () => joinCodeAlphabet[randomInt(joinCodeAlphabet.length)],
  ).join("");
}

/** Wider than today's alphabet, since codes from release 1.0.0 have vowels. */
export function couldBeJoinCode(code: string): boolean {
  return /^[A-Z0-9]+$/.test(code);
}

export async function unusedJoinCode(db: Db): Promise<string> {
  const code = randomCode(6);
  const taken = await db
    .selectFrom("workspaces")
    .select("id")
    .where("joinCode", "=", code)
    .executeTakeFirst();
  return taken ? unusedJoinCode(db) : code;
}
