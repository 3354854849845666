import { useEffect, useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { goBack, NotFound, Screen } from "../../../components/Screen";
import { documentFiles } from "../../../device/documentFiles";
import { fileNameOf, removeCopy, useLibrary, withId } from "../library";
import { Reader } from "./Reader";

function OpenCopy({
  id,
  title,
  name,
}: {
  id: string;
  title: string;
  name: string;
}): ReactNode {
  const [content, setContent] = useState<{ uri: string; pages: string[] }>();
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    const opening = documentFiles.open(name);
    Promise.all([opening, documentFiles.pages(name)]).then(
      ([{ uri }, pages]) => setContent({ uri, pages }),
      () => setFailed(true),
    );
    return () =>
      void opening.then(
        (file) => file.release(),
        () => {},
      );
  }, [name]);

  if (content && !failed)
    return (
      <Reader title={title} {...content} onError={() => setFailed(true)} />
    );
  return (
    <Screen title={title}>
      {failed && (
        <Empty
          icon="error"
          title="This copy won't open"
          hint="Go back and open it again. If it still fails, remove it and download it afresh."
        >
          <Button
            label="Remove this copy"
            onPress={() => removeCopy(id).then(goBack)}
          />
        </Empty>
      )}
    </Screen>
  );
}

export function DocumentViewer({ id }: { id: string }): ReactNode {
  const { loaded, copies } = useLibrary();
  const copy = withId(copies, id);
  if (!copy) return loaded ? <NotFound what="document" /> : null;
  const name = fileNameOf(copy);
  return <OpenCopy key={name} id={id} title={copy.title} name={name} />;
}
