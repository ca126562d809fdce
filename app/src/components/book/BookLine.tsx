import type { BookSummary } from '@solapa/contract';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/tokens';
import { Column, Row, Text, Touchable } from '../ui';
import { Cover } from './Cover';

export function describeBook({ title, authors }: BookSummary): string {
  return `${title}, de ${authors.join(', ')}`;
}

interface BookIdentityProps {
  book: BookSummary;
  coverWidth?: number;
  /** Below the title and authors. */
  children?: ReactNode;
}

export function BookIdentity({ book, coverWidth = 48, children }: BookIdentityProps) {
  return (
    <Row gap="md">
      <Cover book={book} width={coverWidth} />
      <Column gap="xs" fill>
        <Text variant="subheading" numberOfLines={2}>
          {book.title}
        </Text>
        <Text variant="caption" color="quiet" numberOfLines={1}>
          {book.authors.join(', ')}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

interface BookLineProps extends BookIdentityProps {
  /** What `children` show, for screen readers, which do not enter a labelled control. */
  spokenDetail?: string;
  /** Opens the book by default. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function BookLine({ spokenDetail, onPress, style, ...props }: BookLineProps) {
  const navigation = useAppNavigation();
  const label = [describeBook(props.book), spokenDetail].filter(Boolean).join('. ');
  return (
    <Touchable
      role="link"
      label={label}
      onPress={onPress ?? (() => navigation.navigate('Book', { bookId: props.book.id }))}
      style={style}
    >
      <BookIdentity {...props} />
    </Touchable>
  );
}

/** The panel that ties a piece of content to its book. */
export function BookInset({ book, isLink = true }: { book: BookSummary; isLink?: boolean }) {
  const styles = useStyles();
  if (isLink) return <BookLine book={book} style={styles.inset} />;
  return (
    <Column style={styles.inset}>
      <BookIdentity book={book} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  inset: { padding: SPACING.md, borderRadius: RADII.control, backgroundColor: colors.muted },
}));
