import { keyValue } from "../device/keyValue";
import type { KeyValue } from "../device/keyValue.types";
import { guarded } from "./guarded";

export type { KeyValue };

export const disk: KeyValue = guarded(keyValue);
