import { keyValue } from "../device/keyValue";
import type { KeyValue } from "../device/keyValue.types";
import { guarded } from "./guarded";

export const disk: KeyValue = guarded(keyValue);
