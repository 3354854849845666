import { router, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { Empty } from "../../components/Card";
import { ListScreen } from "../../components/Screen";
import { ErrorText, Txt } from "../../components/Txt";
import { useRefresh } from "../../workspace/useRefresh";
import {
  checkUpdates,
  hasUpdate,
  shelfOf,
  useLibrary,
  withId,
} from "../library";
import { DocumentRow } from "./DocumentRow";

export function DocumentLibrary(): ReactNode {
  const library = useLibrary();
  const navigation = useNavigation();
  const { refresh, busy, error } = useRefresh(checkUpdates);
  const shelf = shelfOf(library);
  const updates = shelf.filter((listed) =>
    hasUpdate(listed, withId(library.copies, listed.id)),
  ).length;
  const unreached = library.index.some(({ version }) => !version);
  const outcome =
    updates > 0
      ? `${updates} to update`
      : unreached
        ? "Some sources weren't reached. Check again soon."
        : "No updates found";
  const open = (id: string): void => {
    // A download may end after the reader has moved on.
    if (navigation.isFocused()) router.push(`/documents/${id}`);
  };
  return (
    <ListScreen
      title="Documents"
      footer={
        <>
          {error ? (
            <ErrorText>{error}</ErrorText>
          ) : (
            <Txt center role="status">
              {busy ? "Checking…" : outcome}
            </Txt>
          )}
          <Button
            variant="accent"
            icon="refresh"
            label="Check updates"
            disabled={busy}
            onPress={refresh}
          />
        </>
      }
      list={{
        data: shelf,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => (
          <DocumentRow listed={item} onOpen={() => open(item.id)} />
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
