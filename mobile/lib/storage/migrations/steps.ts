import type { KeyValue } from "../../device/keyValue.types";
import { upgradeReplicas } from "./002-records";
import { upgradeDrafts } from "./003-drafts";

/**
 * Storage starts at version 1, and each step takes it one further. A step must be safe to run again,
 * and on its own results: it can be cut off, and another tab may be running it too.
 */
export const steps: ((storage: KeyValue) => Promise<void>)[] = [
  (storage) => upgradeReplicas(storage),
  (storage) => upgradeDrafts(storage),
];
