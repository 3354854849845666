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
  /** In milliseconds since 1970, so that an old link can be told from a newer one. */
  madeAt?: number;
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
  madeAt: z.int().optional(),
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

/** The invitation's code in a link, or in a message around one. */
export function invitationCodeIn(text: string): string | undefined {
  return /join\/?(?:#|\?i=)([\w-]+)/.exec(text.slice(0, longestLink))?.[1];
}

/** Throws an error with a message for the user if the code can't be read. */
export function readInvitation(code: string): Invitation {
  const [, sent, sealed = ""] =
    /^(\d{1,4})-([\w-]*)/.exec(code.slice(0, longestLink)) ?? [];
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
