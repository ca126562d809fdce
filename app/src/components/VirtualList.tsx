import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';

const NO_POSITION_MAINTENANCE = { disabled: true };

export interface VirtualListProps<Item> extends Pick<
  FlashListProps<Item>,
  'numColumns' | 'onEndReached' | 'onScroll'
> {
  items: Item[];
  getKey: (item: NoInfer<Item>) => string;
  /** Rows are recycled: a child with state needs a `key` of its own. */
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** The list scrolls to its top whenever this value changes. */
  scrollResetKey?: string;
}

export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  scrollResetKey,
  ...props
}: VirtualListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function refreshItems() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      {...props}
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<>{footer}</>}
      ListEmptyComponent={<>{empty}</>}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={onRefresh && refreshItems}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxxl },
  header: { paddingBottom: SPACING.xs },
  row: { paddingBottom: SPACING.md },
});
