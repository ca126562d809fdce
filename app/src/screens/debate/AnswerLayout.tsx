import type { Quotation, ReaderSummary } from '@solapa/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Column, Row, Text, Touchable } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles } from '../../theme/appTheme';
import { MIN_TOUCH_SIZE, SPACING, toTint } from '../../theme/tokens';

interface AnswerLayoutProps {
  author: ReaderSummary;
  detail: string;
  actions?: ReactNode;
  isHighlighted?: boolean;
  children: ReactNode;
}

export function AnswerLayout({
  author,
  detail,
  actions,
  isHighlighted,
  children,
}: AnswerLayoutProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Row
      role="article"
      gap="none"
      align="flex-start"
      style={[styles.answer, isHighlighted && styles.highlighted]}
    >
      <Touchable
        role="link"
        label={`Perfil de ${author.displayName}`}
        onPress={() => navigation.navigate('Reader', { readerId: author.id })}
      >
        <Avatar reader={author} size={32} />
      </Touchable>
      <Column fill>
        <Row gap="none" style={styles.header}>
          <Text variant="strong" fill style={styles.byline}>
            {author.displayName}
            <Text variant="caption" color="quiet">{` · ${detail}`}</Text>
          </Text>
          {actions}
        </Row>
        {children}
      </Column>
    </Row>
  );
}

export function QuotationLine({ quotation }: { quotation: Quotation | null }) {
  return (
    <View style={useStyles().quotation}>
      <Text variant="caption" color="quiet" numberOfLines={2}>
        {quotation && <Text variant="captionStrong">{`${quotation.authorName} `}</Text>}
        {quotation
          ? (quotation.excerpt ?? 'Respuesta con spoiler')
          : 'La respuesta citada ya no está'}
      </Text>
    </View>
  );
}

export function UnreadDivider() {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="smallStrong" color="primary">
        Nuevas
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  answer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  highlighted: { backgroundColor: toTint(colors.star) },
  header: { minHeight: MIN_TOUCH_SIZE, marginRight: -SPACING.md, marginBottom: -SPACING.xs },
  byline: { paddingVertical: SPACING.sm },
  quotation: { paddingLeft: SPACING.sm, borderLeftWidth: 3, borderColor: colors.primary },
  divider: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent },
}));
