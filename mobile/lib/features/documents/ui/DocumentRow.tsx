import type { ListedDocument } from "@toolbox/rules/api";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import {
  useState,
  type ComponentProps,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { SwipeRow } from "react-native-swipe-list-view";
import { colors, radius } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Confirm } from "../../../components/Dialog";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { ErrorText, Txt } from "../../../components/Txt";
import {
  download,
  hasUpdate,
  removeCopy,
  useActivity,
  useLibrary,
  withId,
} from "../library";

// The library's types leave out the two children that it requires.
const Swipeable = SwipeRow as ComponentType<
  PropsWithChildren<ComponentProps<typeof SwipeRow>>
>;
const SWIPE_TO_REMOVE = 120;

function detailOf({ version, publishedAt, sizeBytes }: ListedDocument): string {
  if (!publishedAt) return "The server hasn't reached its source yet";
  const size =
    sizeBytes < 1e6
      ? `${Math.ceil(sizeBytes / 1e3)} kB`
      : `${(sizeBytes / 1e6).toFixed(1)} MB`;
  return `${format(parseISO(publishedAt), "d MMM yyyy")} · ${size} · version ${version.slice(0, 6)}`;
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

export function DocumentRow({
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
  const [removing, setRemoving] = useState(false);
  const removable = copy !== undefined && percent === undefined;
  const open = async (): Promise<void> => {
    if (copy || (await download(id))) onOpen();
  };
  return (
    <>
      <Swipeable
        disableRightSwipe
        recalculateHiddenLayout
        closeOnRowPress={false}
        disableLeftSwipe={!removable}
        swipeGestureEnded={(_key, { translateX }) => {
          if (translateX < -SWIPE_TO_REMOVE) setRemoving(true);
        }}
      >
        <View style={styles.behind}>
          <Icon name="delete" color={colors.text.white} />
        </View>
        <View style={styles.card}>
          <Touchable onPress={open} style={styles.words}>
            <Txt kind="control">{title}</Txt>
            <Txt>{detailOf(listed.version ? listed : (copy ?? listed))}</Txt>
            <Txt kind="label" color={color}>
              {status}
            </Txt>
            <ErrorText>{problem}</ErrorText>
          </Touchable>
          <View>
            {percent === undefined && (!copy || hasUpdate(listed, copy)) && (
              <IconButton
                icon="download"
                label={`${copy ? "Update" : "Download"} ${title}`}
                color={colors.accent.rest}
                onPress={() => void download(id)}
              />
            )}
            {removable && (
              <IconButton
                icon="delete"
                label={`Remove ${title}`}
                onPress={() => setRemoving(true)}
              />
            )}
          </View>
        </View>
      </Swipeable>
      {removing && (
        <Confirm
          title={`Remove ${title}?`}
          message="Reading it again will need a connection."
          action="Remove"
          onConfirm={() => removeCopy(id)}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  behind: {
    flex: 1,
    margin: 1,
    paddingRight: 20,
    alignItems: "flex-end",
    justifyContent: "center",
    borderRadius: radius.card,
    backgroundColor: colors.danger.rest,
  },
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 4,
    borderRadius: radius.control,
    backgroundColor: colors.surface.rest,
  },
  words: { flex: 1, paddingVertical: 10, paddingLeft: 14, paddingRight: 4 },
});
