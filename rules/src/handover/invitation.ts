import { z } from "zod";
import { readRecord } from "../merge";
import type { Competition } from "../records";
import { senderOf, senderSchema, type Sender } from "./about";
import { fromSealedText, toSealedText } from "./bytes";
import { pack } from "./pack";
import { outlineOfCompetition } from "./selection";
import { unpack } from "./unpack";

export type Invitation = {
  sender: Sender;
  /** Set, with the join code, if the workspace is on a server. */
  server?: string;
  joinCode?: string;
  /** Where the team is, so that a newcomer's entries belong there. */
  competition?: Competition;
};

const version = 2;
const longestLink = 3000;
const invitationSchema = z.object({
  sender: senderSchema,
  server: z
    .string()
    .regex(/^https?:\/\/\S{1,300}$/i)
    .optional(),
  joinCode: z
    .string()
    .regex(/^\w{6}$/)
    .optional(),
  competition: z.unknown().optional(),
});

/** `start` is the address of the app's Join screen, up to and including its `#` or `?i=`. */
export function invitationLink(
  start: string,
  { sender, competition, ...link }: Invitation,
): string {
  const packed = pack({
    ...link,
    sender: senderOf(sender),
    competition: competition && outlineOfCompetition(competition),
  });
  return `${start}${version}-${toSealedText(packed)}`;
}

/** The invitation in a link, or in a message around one. Nothing if there is none; throws if it can't be read. */
export function readInvitation(text: string): Invitation | undefined {
  const [, sent, sealed = ""] =
    /join\/?(?:#|\?i=)(\d+)-([\w-]*)/.exec(text.slice(0, longestLink)) ?? [];
  if (!sent) return undefined;
  if (Number(sent) > version)
    throw new Error(
      "This invitation comes from a newer version of the app. Update this one first.",
    );
  try {
    const read = invitationSchema.parse(unpack(fromSealedText(sealed)));
    return {
      ...read,
      competition: readRecord("competitions", read.competition),
    };
  } catch {
    throw new Error(
      "This invitation is damaged or cut short. Ask for it again.",
    );
  }
}
