import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, VirtualizedList, type VirtualizedListProps } from 'react-native';

import { layoutStyles } from './layout-styles';
import { SPACING } from './theme';

type PageListProps<Item> = VirtualizedListProps<Item> & {
  data: Item[];
  ref?: Ref<VirtualizedList<Item>>;
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  listHeader: { paddingBottom: SPACING.md, gap: SPACING.md },
  listFooter: { paddingTop: SPACING.md, gap: SPACING.md },
});

export const PAGE_CONTENT_STYLE = [layoutStyles.page, styles.content];

/** A scrolling page of a few blocks. It is focusable so that a hardware keyboard can scroll it. */
export function PageScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[PAGE_CONTENT_STYLE, layoutStyles.column]}>
      {children}
    </ScrollView>
  );
}

function getItem<Item>(items: Item[], index: number): Item {
  return items[index] as Item;
}

function getItemCount(items: unknown[]): number {
  return items.length;
}

/**
 * A scrolling page that mounts only the rows near the viewport. It does not use `FlatList`, which
 * wraps `renderItem` anew on each render and so re-renders every cell.
 */
export function PageList<Item>({
  contentContainerStyle,
  ...listProps
}: PageListProps<Item>): ReactElement {
  return (
    <VirtualizedList<Item>
      getItem={getItem}
      getItemCount={getItemCount}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponentStyle={styles.listHeader}
      ListFooterComponentStyle={styles.listFooter}
      {...listProps}
      contentContainerStyle={[PAGE_CONTENT_STYLE, contentContainerStyle]}
    />
  );
}
