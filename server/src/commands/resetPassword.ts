import { text } from "node:stream/consumers";
import { signUpSchema } from "@toolbox/rules/api";
import { describeIssues } from "@toolbox/rules/merge";
import { resetPassword } from "../auth/accounts";
import { withExistingDatabase, type Location } from "../db/open";
import { PlainError } from "../plainError";
import { randomCode } from "../workspaces/joinCodes";

/** A password is never an argument, where the shell's history and other users would see it. */
export async function resetPasswordCommand(
  location: Location,
  email: string,
  fromStdin: boolean,
): Promise<string> {
  const password = fromStdin
    ? (await text(process.stdin)).replace(/\r?\n$/, "")
    : [5, 5, 5].map(randomCode).join("-").toLowerCase();
  const { data, error } = signUpSchema.safeParse({ email, password });
  if (error) throw new PlainError(describeIssues(error));
  if (!(await withExistingDatabase(location, (db) => resetPassword(db, data))))
    throw new PlainError(`No account has the email ${data.email}.`);
  const done = fromStdin
    ? `The password of ${data.email} is changed.`
    : `The new password of ${data.email} is: ${password}`;
  return `${done}\nThe account is signed out everywhere. Its unsent work stays on its phones.`;
}
