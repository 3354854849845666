import { counted } from "@toolbox/rules/text";
import { StorageError } from "../../device/storageError";
import type { EngineState } from "../../sync/types";

export type Facts = Pick<
  EngineState,
  | "ended"
  | "reachable"
  | "failure"
  | "receiving"
  | "writeFailure"
  | "readFailure"
> & {
  connected: boolean;
  pending: number;
  refused: number;
  clashes: number;
  /** For a workspace with no link: where its work is, and when a copy last left the phone. */
  onPhone?: { place: string; lastCopy: string; backupDue: boolean };
};

/** `word` fits on the pill, and `sentence` explains it on the Sync screen. */
type Notice = {
  word: string;
  sentence: string;
  tone: "good" | "waiting" | "bad";
};

const offline: Notice = {
  word: "Offline",
  sentence: "You are offline. Teammates' changes arrive when you reconnect.",
  tone: "waiting",
};

function linkNotice({
  connected,
  reachable,
  failure,
  receiving,
}: Facts): Notice | undefined {
  if (!connected || (reachable === false && !failure?.status)) return offline;
  if (failure) {
    const { status, message: sentence } = failure;
    const word =
      status >= 500
        ? "Server error"
        : status === 426
          ? "Update needed"
          : "Can't sync";
    return { word, sentence, tone: status > 0 ? "bad" : "waiting" };
  }
  if (receiving) {
    const { done, left } = receiving;
    const [share, count] = left
      ? [
          ` ${Math.floor((100 * done) / (done + left))}%`,
          `: ${done} of ${done + left}`,
        ]
      : ["", ""];
    return {
      word: `Receiving${share}`,
      sentence: `Fetching the team's records${count}.`,
      tone: "waiting",
    };
  }
  return reachable
    ? undefined
    : {
        word: "Connecting",
        sentence: "Waiting for the server to answer.",
        tone: "waiting",
      };
}

function storageNotice({
  writeFailure,
  readFailure,
}: Facts): Notice | undefined {
  const error = writeFailure ?? readFailure;
  if (!error) return undefined;
  const { full, message } =
    error instanceof StorageError ? error : new StorageError(error);
  return {
    word: full ? "Storage full" : "Storage error",
    sentence: message,
    tone: "bad",
  };
}

function decisionNotice({ refused, clashes }: Facts): Notice | undefined {
  if (refused > 0)
    return {
      word: "Needs attention",
      sentence: `The server refused ${counted(refused, "change")}.`,
      tone: "bad",
    };
  if (clashes === 0) return undefined;
  return {
    word: counted(clashes, "clash", "clashes"),
    sentence: "Two people changed the same thing. Choose what to keep.",
    tone: "waiting",
  };
}

/** All that keeps the status from being green, the worst first. */
export function noticesOf(facts: Facts): Notice[] {
  const link =
    facts.onPhone || facts.ended || facts.readFailure
      ? undefined
      : linkNotice(facts);
  return [storageNotice(facts), link, decisionNotice(facts)].filter(
    (notice) => notice !== undefined,
  );
}

/** The pill's line, a second one for whatever else is wrong, and its colour. */
export function pillOf(facts: Facts): {
  line: string;
  also: string;
  tone: Notice["tone"];
} {
  const notices = noticesOf(facts);
  const others = notices
    .filter((notice) => notice !== offline)
    .map(({ word }) => word);
  const lead = facts.ended
    ? ["Access ended"]
    : notices.includes(offline)
      ? [offline.word]
      : [];
  const [first = "Online", ...rest] = [...lead, ...others];
  const isBad = facts.ended || notices.some(({ tone }) => tone === "bad");
  if (facts.onPhone) {
    const { place, lastCopy, backupDue } = facts.onPhone;
    return {
      line: place,
      also: others.join(" · ") || lastCopy,
      tone: isBad ? "bad" : backupDue || others.length > 0 ? "waiting" : "good",
    };
  }
  return {
    line: `${first} · ${facts.pending}\u00a0pending`,
    also: rest.join(" · "),
    tone: isBad
      ? "bad"
      : notices.length + facts.pending > 0
        ? "waiting"
        : "good",
  };
}
