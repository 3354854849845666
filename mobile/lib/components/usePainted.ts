import { useEffect, useState } from "react";
import { painted } from "./useAction";

/** False until the caller's first frame is on screen. Slow work that waits for it can't hold that frame back. */
export function usePainted(initially = false): boolean {
  const [done, setDone] = useState(initially);
  useEffect(() => void painted().then(() => setDone(true)), []);
  return done;
}
