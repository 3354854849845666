import {
  listRecords,
  olderVersions,
  type Handover,
  type OlderVersion,
} from "@toolbox/rules/handover";
import { defaultSeasonId } from "@toolbox/rules/season";
import type { UpgradeContext } from "@toolbox/rules/upgrade";
import { useState } from "react";
import { messageOf, painted } from "../../components/useAction";
import { haptic } from "../../device/haptics";
import { findSeason } from "../../storage/seasons";
import { useSeasons } from "../../workspace/hooks";
import { importInto, type Imported } from "../../workspace/importing";
import { noteSameTeam, sameTeamIds } from "../../workspace/sameTeam";
import type { Session } from "../../workspace/session";
import { openAsNew } from "./openAsNew";

export type ReadHandover = (receiver: UpgradeContext) => Handover;
/** What to do with another workspace's records. */
export type Answer = "ours" | "onlyAdd" | "asNew";
export type Outcome = Imported & { older: OlderVersion[] };

export type Step =
  | { kind: "asking"; handover: Handover; isOtherTeam: boolean }
  | { kind: "working"; share?: number }
  | { kind: "failed"; problem: string }
  | { kind: "done"; outcome: Outcome };

export type Intake = {
  /** None while it waits for codes or a file. */
  step: Step | undefined;
  takeCodes(read: ReadHandover): Promise<void>;
  takeFile(read: ReadHandover | undefined): Promise<void>;
  answer(handover: Handover, answer: Answer): Promise<void>;
  reset(): void;
};

/** Leads codes or a file through their question and into `session` or, with none, a new workspace. */
export function useIntake(
  session: Session | undefined,
  onNewWorkspace: () => void,
): Intake {
  const seasons = useSeasons();
  const [step, setStep] = useState<Step>();
  const fail = (error: unknown): void =>
    setStep({ kind: "failed", problem: messageOf(error) });

  function onProgress(share: number): Promise<void> {
    setStep({ kind: "working", share });
    return new Promise((resolve) => setTimeout(resolve));
  }

  async function store(handover: Handover, answer: Answer): Promise<void> {
    setStep({ kind: "working" });
    if (!session || answer === "asNew")
      return openAsNew(handover, onProgress).then(onNewWorkspace);
    const { sender, photos: isFile } = handover;
    const onlyAdd = answer === "onlyAdd";
    const imported = await importInto(session, handover, {
      onlyAdd,
      onProgress,
    });
    if (sender && !onlyAdd && sender.id !== session.workspace.id)
      await noteSameTeam(session, sender.id);
    const held = session.engine.store.getState().records;
    const older =
      isFile && !onlyAdd
        ? olderVersions(held, imported.records, findSeason)
        : [];
    haptic("heavy");
    setStep({ kind: "done", outcome: { ...imported, older } });
  }

  async function take(read: ReadHandover): Promise<void> {
    if (!session)
      return store(
        read({ seasonId: defaultSeasonId, seasons, competitions: new Map() }),
        "asNew",
      );
    const { id, seasonId, teamNumber } = session.workspace;
    const { competitions } = session.engine.store.getState().records;
    const handover = read({ seasonId, teamNumber, seasons, competitions });
    const others = listRecords(handover.records).filter(
      ({ record }) => record.workspaceId !== id,
    );
    const known = others.length > 0 ? await sameTeamIds(session) : [];
    if (others.every(({ record }) => known.includes(record.workspaceId)))
      return store(handover, "ours");
    const theirs = handover.sender?.teamNumber;
    const isOtherTeam = Boolean(theirs && teamNumber && theirs !== teamNumber);
    setStep({ kind: "asking", handover, isOtherTeam });
  }

  return {
    step,
    takeCodes: (read) => take(read).catch(fail),
    async takeFile(read) {
      if (!read) return;
      setStep({ kind: "working" });
      await painted();
      await take(read).catch(fail);
    },
    answer: (handover, answer) => store(handover, answer).catch(fail),
    reset: () => setStep(undefined),
  };
}
