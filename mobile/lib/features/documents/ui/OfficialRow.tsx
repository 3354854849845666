import type { ListedDocument } from "@toolbox/rules/api";
import type { ReactNode } from "react";
import { colors } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { ErrorText, Txt } from "../../../components/Txt";
import {
  download,
  hasUpdate,
  removeCopy,
  useActivity,
  useLibrary,
  withId,
} from "../library";
import { dateAndSize, DocumentRow } from "./DocumentRow";

function detailOf({ version, publishedAt, sizeBytes }: ListedDocument): string {
  return publishedAt
    ? `${dateAndSize(publishedAt, sizeBytes)} · version ${version.slice(0, 6)}`
    : "The server hasn't reached its source yet";
}

function statusOf(
  listed: ListedDocument,
  copy?: ListedDocument,
  percent?: number,
): [words: string, color: string] {
  if (percent !== undefined)
    return [`Downloading ${percent}%`, colors.accent.rest];
  if (hasUpdate(listed, copy)) return ["Update available", colors.stale];
  return copy
    ? ["Downloaded", colors.good]
    : ["Not downloaded", colors.text.body];
}

export function OfficialRow({
  listed,
  onOpen,
}: {
  listed: ListedDocument;
  onOpen(): void;
}): ReactNode {
  const { id, title } = listed;
  const copy = useLibrary(({ copies }) => withId(copies, id));
  const { percent, problem } = useActivity((all) => all.get(id)) ?? {};
  const [status, color] = statusOf(listed, copy, percent);
  const idle = percent === undefined;
  return (
    <DocumentRow
      title={title}
      detail={detailOf(listed.version ? listed : (copy ?? listed))}
      onPress={async () => {
        if (copy || (await download(id))) onOpen();
      }}
      removal={
        copy && idle
          ? {
              warning: "Reading it again will need a connection.",
              remove: () => removeCopy(id),
            }
          : undefined
      }
      action={
        idle &&
        (!copy || hasUpdate(listed, copy)) && (
          <IconButton
            icon="download"
            label={`${copy ? "Update" : "Download"} ${title}`}
            color={colors.accent.rest}
            onPress={() => void download(id)}
          />
        )
      }
    >
      <Txt kind="label" color={color}>
        {status}
      </Txt>
      <ErrorText>{problem}</ErrorText>
    </DocumentRow>
  );
}
