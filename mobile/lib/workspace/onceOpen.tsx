import { use, useEffect, type ComponentType, type ReactNode } from "react";
import { later } from "../components/later";
import { SessionContext } from "./sessionStore";

/** `later` for a part of Home that needs the workspace. Its code loads while that opens. */
export function onceOpen<Props extends object>(
  importIt: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const Part = later(importIt);
  return function OnceOpen(props: Props): ReactNode {
    useEffect(() => void Part.preload(), []);
    const session = use(SessionContext);
    return session && <Part key={session.owner} {...props} />;
  };
}
