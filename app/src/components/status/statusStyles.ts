import type { ReadingStatus } from '@solapa/contract';
import type { ColorName } from '../../theme/tokens';
import type { IconName } from '../ui';

export const STATUS_STYLES: Record<ReadingStatus, { icon: IconName; color: ColorName }> = {
  want: { icon: 'bookmark-check', color: 'want' },
  reading: { icon: 'book-open', color: 'reading' },
  read: { icon: 'book-check', color: 'success' },
  dnf: { icon: 'book-x', color: 'error' },
};
