import type { ReactNode } from "react";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Card, Empty } from "../../../components/Card";
import { ListPane } from "../../../components/Pane";
import { ErrorText, Txt } from "../../../components/Txt";
import { useAccount } from "../../../storage/account";
import { ConnectButton } from "../../../workspace/ConnectButton";
import { useRefresh } from "../../../workspace/useRefresh";
import { useOnline } from "../../../workspace/useSyncDriver";
import {
  removeAddedDocument,
  useAddedDocuments,
  type AddedDocument,
} from "../addedDocuments";
import { checkUpdates, outcomeOf, shelfOf, useLibrary } from "../library";
import { AddPdf } from "./AddPdf";
import { dateAndSize, DocumentRow } from "./DocumentRow";
import { OfficialRow } from "./OfficialRow";

function AddedRow({
  added,
  onOpen,
}: {
  added: AddedDocument;
  onOpen(): void;
}): ReactNode {
  return (
    <DocumentRow
      title={added.title}
      detail={dateAndSize(added.addedAt, added.sizeBytes)}
      onPress={onOpen}
      removal={{
        warning: "To read it again, you will need to add the file again.",
        remove: () => removeAddedDocument(added.id),
      }}
    >
      <Txt kind="label" color={colors.good}>
        Added from this phone
      </Txt>
    </DocumentRow>
  );
}

/** `onOpen` can come late, when a download ends. */
export function DocumentLibrary({
  onOpen,
  onConnect,
}: {
  onOpen(id: string): void;
  onConnect(): void;
}): ReactNode {
  const library = useLibrary();
  const { added } = useAddedDocuments();
  const { refresh, busy, error } = useRefresh(checkUpdates);
  const online = useOnline();
  const signedIn = useAccount(({ user }) => user !== undefined);
  return (
    <ListPane
      footer={
        <>
          <AddPdf onAdded={onOpen} />
          {signedIn && (
            <Button
              variant="accent"
              icon="refresh"
              label="Check updates"
              maxFontSizeMultiplier={1.5}
              disabled={busy}
              onPress={refresh}
            />
          )}
        </>
      }
      list={{
        data: [...shelfOf(library), ...added],
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) =>
          "version" in item ? (
            <OfficialRow listed={item} onOpen={() => onOpen(item.id)} />
          ) : (
            <AddedRow added={item} onOpen={() => onOpen(item.id)} />
          ),
        ListHeaderComponent: !signedIn ? (
          <Card>
            <Txt role="status">
              The list of official manuals comes through a team’s server.
            </Txt>
            <ConnectButton onPress={onConnect} />
          </Card>
        ) : !online ? (
          <Txt role="status">
            You’re offline. Documents on this phone still open.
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
            hint={
              signedIn
                ? "Check updates with a connection to list the official manuals, or add a PDF from this phone."
                : "Download a manual in your browser, and add its PDF here."
            }
          />
        ),
      }}
    />
  );
}
