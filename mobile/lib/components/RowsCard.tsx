import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./Card";

/** A card of `ListRow`s or `CheckRow`s, which bring their own padding. */
export function RowsCard(props: {
  heading?: string;
  children: ReactNode;
}): ReactNode {
  return <Card {...props} style={styles.rows} />;
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: 0, paddingVertical: 4, gap: 0 },
});
