import type { ReactNode } from "react";
import { NotFound } from "../lib/components/Screen";

export default function UnknownRoute(): ReactNode {
  return <NotFound what="page" />;
}
