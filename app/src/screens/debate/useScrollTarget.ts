import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

const RETRY_DELAY_MS = 50;

/**
 * Scrolls a list to `targetIndex` each time that `request` changes. Rows vary in height, so a row
 * that is not measured yet is approached by estimate, which mounts it, and then tried again.
 */
export function useScrollTarget<Item>(request: object, targetIndex: number | null) {
  const listRef = useRef<FlatList<Item>>(null);
  const [retryCount, setRetryCount] = useState(0);

  const scrollToTarget = useEffectEvent(() => {
    if (targetIndex !== null)
      listRef.current?.scrollToIndex({ index: targetIndex, animated: false });
  });
  useEffect(() => {
    const timer = setTimeout(() => scrollToTarget(), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [request, retryCount]);

  const repeatScroll = () => setRetryCount(count => count + 1);

  function onScrollToIndexFailed({
    index,
    averageItemLength,
  }: {
    index: number;
    averageItemLength: number;
  }) {
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    repeatScroll();
  }

  return { listRef, onScrollToIndexFailed, repeatScroll };
}
