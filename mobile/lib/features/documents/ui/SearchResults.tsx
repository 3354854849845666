import { useDeferredValue, useMemo, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { colors, space, widths } from "../../../colors";
import { Empty } from "../../../components/Card";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { searchPages } from "../searchPages";

type Props = { pages: string[]; query: string; onChoose(page: number): void };

export function SearchResults({ pages, query, onChoose }: Props): ReactNode {
  const phrase = useDeferredValue(query.trim());
  const matches = useMemo(() => searchPages(pages, phrase), [pages, phrase]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <FlatList
        data={matches}
        keyExtractor={({ page }) => String(page)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          !pages.some(Boolean) ? (
            <Empty
              icon="search"
              title="There is no text to search"
              hint="This PDF holds only pictures, as a scan does."
            />
          ) : (
            <Empty
              icon="search"
              title={phrase ? "No page has that" : "Search every page"}
              hint={
                phrase ? "Try fewer words." : "It works without a connection."
              }
            />
          )
        }
        renderItem={({ item }) => (
          <Touchable
            shades={colors.surface}
            onPress={() => onChoose(item.page)}
            style={styles.match}
          >
            <Txt kind="control">Page {item.page}</Txt>
            <Txt>
              {item.before}
              <Txt kind="label" color={colors.accent.rest}>
                {item.found}
              </Txt>
              {item.after}
            </Txt>
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.page },
  list: {
    width: "100%",
    maxWidth: widths.list,
    alignSelf: "center",
    padding: space.groups,
    gap: space.label,
  },
  match: { paddingVertical: 10, paddingHorizontal: 14 },
});
