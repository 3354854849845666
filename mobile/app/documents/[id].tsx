import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DocumentViewer } from "../../lib/features/documents";

export default function DocumentViewerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DocumentViewer id={id} />;
}
