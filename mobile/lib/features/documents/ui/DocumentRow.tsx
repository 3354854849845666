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
import { Txt } from "../../../components/Txt";

// The library's types leave out the two children that it requires.
const Swipeable = SwipeRow as ComponentType<
  PropsWithChildren<ComponentProps<typeof SwipeRow>>
>;
const SWIPE_TO_REMOVE = 120;

export function dateAndSize(date: string, sizeBytes: number): string {
  const size =
    sizeBytes < 1e6
      ? `${Math.ceil(sizeBytes / 1e3)} kB`
      : `${(sizeBytes / 1e6).toFixed(1)} MB`;
  return `${format(parseISO(date), "d MMM yyyy")} · ${size}`;
}

type Props = {
  title: string;
  detail: string;
  onPress(): void;
  /** Set when there is a copy on this phone to remove. */
  removal?: { warning: string; remove(): Promise<void> };
  /** A button at the right. */
  action?: ReactNode;
  /** Its status. */
  children: ReactNode;
};

export function DocumentRow({
  title,
  detail,
  onPress,
  removal,
  action,
  children,
}: Props): ReactNode {
  const [removing, setRemoving] = useState(false);
  return (
    <>
      <Swipeable
        disableRightSwipe
        recalculateHiddenLayout
        closeOnRowPress={false}
        disableLeftSwipe={!removal}
        swipeGestureEnded={(_key, { translateX }) => {
          if (translateX < -SWIPE_TO_REMOVE) setRemoving(true);
        }}
      >
        <View style={styles.behind}>
          <Icon name="delete" color={colors.text.white} />
        </View>
        <View style={styles.card}>
          <Touchable onPress={() => onPress()} style={styles.words}>
            <Txt kind="control">{title}</Txt>
            <Txt>{detail}</Txt>
            {children}
          </Touchable>
          <View>
            {action}
            {removal && (
              <IconButton
                icon="delete"
                label={`Remove ${title}`}
                onPress={() => setRemoving(true)}
              />
            )}
          </View>
        </View>
      </Swipeable>
      {removing && removal && (
        <Confirm
          title={`Remove ${title}?`}
          message={removal.warning}
          action="Remove"
          onConfirm={removal.remove}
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
