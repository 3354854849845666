import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { Empty, Row } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { ErrorText, Txt } from "../../../components/Txt";
import { documentFiles } from "../../../device/documentFiles";
import { reloadPage } from "../../../device/unload";
import { useRefresh } from "../../../workspace/useRefresh";
import { checkUpdates, download, useActivity } from "../library";
import type { StoredDocument } from "../storedDocument";
import { Reader } from "./Reader";

type Props = {
  document: StoredDocument;
  /** Shows the search over the pages. */
  searching: boolean;
  onSearchEnd(): void;
  onRemoved(): void;
};

function OutdatedNotice({ id }: { id: string }): ReactNode {
  const { percent, problem } = useActivity((all) => all.get(id)) ?? {};
  return (
    <Row>
      <View style={styles.words}>
        <Txt
          kind="label"
          role="status"
          color={colors.stale}
          maxFontSizeMultiplier={1.5}
        >
          This copy is outdated.
        </Txt>
        <ErrorText>{problem}</ErrorText>
      </View>
      <Button
        label={percent === undefined ? "Update" : `${percent}%`}
        working={percent !== undefined}
        maxFontSizeMultiplier={1.5}
        onPress={() => void download(id)}
      />
    </Row>
  );
}

function OpenFile({ document, onRemoved, ...search }: Props): ReactNode {
  const { id, fileName, outdated, remove } = document;
  const [content, setContent] = useState<{ uri: string; pages: string[] }>();
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    const opening = documentFiles.open(fileName);
    Promise.all([opening, documentFiles.pages(fileName)]).then(
      ([{ uri }, pages]) => setContent({ uri, pages }),
      () => setFailed(true),
    );
    return () =>
      void opening.then(
        (file) => file.release(),
        () => {},
      );
  }, [fileName]);

  if (failed)
    return (
      <Pane>
        <Empty
          icon="error"
          title="This copy won't open"
          hint="Go back and open it again. If it still fails, remove it and get it afresh."
        >
          {/* Safari can lose touch with the app's offline copy, which holds the reader, until a reload. */}
          {reloadPage && (
            <Button
              variant="accent"
              label="Reload the app"
              onPress={reloadPage}
            />
          )}
          <Button
            label="Remove this copy"
            onPress={() => remove().then(onRemoved)}
          />
        </Empty>
      </Pane>
    );
  return (
    content && (
      <Reader
        {...content}
        {...search}
        notice={outdated && <OutdatedNotice id={id} />}
        onError={() => setFailed(true)}
      />
    )
  );
}

export function DocumentViewer(props: Props): ReactNode {
  // A failed check isn't shown: the copy reads as well without it.
  useRefresh(checkUpdates);
  return <OpenFile key={props.document.fileName} {...props} />;
}

const styles = StyleSheet.create({ words: { flex: 1 } });
