import { router, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { DocumentLibrary } from "../../lib/features/documents";

export default function DocumentsRoute(): ReactNode {
  const navigation = useNavigation();
  function open(id: string): void {
    // A download may end after the reader has moved on.
    if (navigation.isFocused()) router.push(`/documents/${id}`);
  }
  return (
    <Screen
      title="Documents"
      pane={
        <DocumentLibrary
          onOpen={open}
          onConnect={() => router.push("/connect")}
        />
      }
    />
  );
}
