import { formatCount, type Content, type Debate } from '@solapa/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { formatTimeAgo } from '../../utils/dates';
import { ReaderRow } from '../ReaderRow';
import { Card, Icon, Row, Stars, Text, Touchable } from '../ui';
import { ContentBody, type ContentBodyProps } from './ContentBody';
import { ContentMenuButton } from './ContentMenuButton';

export function formatContentTime({ createdAt, editedAt }: Content): string {
  return `${formatTimeAgo(createdAt)}${editedAt ? ' · editado' : ''}`;
}

export function describeDebateActivity({ answerCount, lastActivityAt }: Debate): string {
  return answerCount > 0
    ? `${formatCount(answerCount, 'respuesta')} · ${formatTimeAgo(lastActivityAt)}`
    : 'Sin respuestas todavía';
}

function DebateLink({ debate }: { debate: Debate }) {
  const navigation = useAppNavigation();
  const summary = describeDebateActivity(debate);
  return (
    <Touchable
      role="link"
      label={`Sumate al debate, ${summary}`}
      onPress={() => navigation.navigate('Debate', { debateId: debate.id })}
      style={styles.footerLink}
    >
      <Row>
        <Icon name="messages-square" size={18} color="quiet" />
        <Text variant="caption" color="quiet" fill>
          {summary}
        </Text>
        <Text variant="label" color="primary">
          Sumate
        </Text>
      </Row>
    </Touchable>
  );
}

interface ContentCardProps extends ContentBodyProps {
  /** What its author did, such as "reseñó". */
  verb?: string;
  /** Below the body. */
  children?: ReactNode;
}

export function ContentCard({ content, verb, warning, children }: ContentCardProps) {
  return (
    <Card>
      <ReaderRow
        reader={content.user}
        detail={[verb, formatContentTime(content)].filter(Boolean).join(' · ')}
      >
        <ContentMenuButton content={content} />
      </ReaderRow>
      {content.kind === 'review' && content.stars !== null && (
        <Stars value={content.stars} size={18} />
      )}
      <ContentBody content={content} warning={warning} />
      {children}
      {content.kind === 'debate' && <DebateLink debate={content} />}
    </Card>
  );
}

// The link's touch target extends into the card's padding.
const styles = StyleSheet.create({ footerLink: { marginVertical: -SPACING.md } });
