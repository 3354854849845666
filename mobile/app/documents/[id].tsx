import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { IconButton } from "../../lib/components/Button";
import { NotFound, Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import {
  DocumentViewer,
  useStoredDocument,
} from "../../lib/features/documents";

export default function DocumentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { loaded, document } = useStoredDocument(id);
  const [searching, setSearching] = useState(false);
  if (!document) return loaded && <NotFound what="document" />;
  return (
    <Screen
      title={document.title}
      right={
        <IconButton
          icon={searching ? "close" : "search"}
          label={searching ? "Close search" : "Search"}
          onPress={() => setSearching(!searching)}
        />
      }
      pane={
        <DocumentViewer
          document={document}
          searching={searching}
          onSearchEnd={() => setSearching(false)}
          onRemoved={goBack}
        />
      }
    />
  );
}
