import { router, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { ListScreen } from "../../../components/Screen";
import { ErrorText, Txt } from "../../../components/Txt";
import { useRefresh } from "../../../workspace/useRefresh";
import { useOnline } from "../../../workspace/useSyncDriver";
import { checkUpdates, outcomeOf, shelfOf, useLibrary } from "../library";
import { DocumentRow } from "./DocumentRow";

export function DocumentLibrary(): ReactNode {
  const library = useLibrary();
  const navigation = useNavigation();
  const { refresh, busy, error } = useRefresh(checkUpdates);
  const online = useOnline();
  const open = (id: string): void => {
    // A download may end after the reader has moved on.
    if (navigation.isFocused()) router.push(`/documents/${id}`);
  };
  return (
    <ListScreen
      title="Documents"
      footer={
        <Button
          variant="accent"
          icon="refresh"
          label="Check updates"
          disabled={busy}
          onPress={refresh}
        />
      }
      list={{
        data: shelfOf(library),
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => (
          <DocumentRow listed={item} onOpen={() => open(item.id)} />
        ),
        ListHeaderComponent: !online ? (
          <Txt role="status">
            You’re offline. Downloaded documents still open.
          </Txt>
        ) : error ? (
          <ErrorText>{error}</ErrorText>
        ) : (
          <Txt role="status">{busy ? "Checking…" : outcomeOf(library)}</Txt>
        ),
        ListEmptyComponent: busy ? null : (
          <Empty
            icon="description"
            title="No documents yet"
            hint="Check updates with a connection to list the official manuals."
          />
        ),
      }}
    />
  );
}
