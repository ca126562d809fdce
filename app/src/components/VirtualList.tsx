import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, View, type FlatListProps } from 'react-native';
import { SPACING } from '../theme/tokens';

/** How many screen heights of rows stay mounted. */
const WINDOW_SIZE = 7;

export interface VirtualListProps<Item> extends Pick<
  FlatListProps<Item>,
  'numColumns' | 'onEndReached' | 'onScroll'
> {
  items: Item[];
  getKey: (item: NoInfer<Item>) => string;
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
  const listRef = useRef<FlatList<Item>>(null);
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
    <FlatList
      {...props}
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View>{footer}</View>}
      ListEmptyComponent={<View>{empty}</View>}
      contentContainerStyle={styles.content}
      initialNumToRender={6}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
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
