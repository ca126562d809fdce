import type { Suggestion, SuggestionState } from '@solapa/contract';
import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/tokens';
import { Badge, Card, Text } from '../ui';
import { BookIdentity } from './BookLine';

const STATE_BADGES: Record<SuggestionState, { label: string; color: ColorName }> = {
  pending: { label: 'Pendiente', color: 'want' },
  approved: { label: 'Aprobada', color: 'success' },
  merged: { label: 'Ya estaba en el catálogo', color: 'reading' },
  rejected: { label: 'Rechazada', color: 'error' },
};

export function SuggestionCard({
  suggestion,
  children,
}: {
  suggestion: Suggestion;
  children?: ReactNode;
}) {
  const { state, isbn13, note, reason } = suggestion;
  return (
    <Card>
      <BookIdentity book={suggestion} coverWidth={64}>
        {isbn13 !== null && (
          <Text variant="small" color="quiet">
            ISBN {isbn13}
          </Text>
        )}
        <Badge {...STATE_BADGES[state]} />
      </BookIdentity>
      {note !== null && <Text color="quiet">«{note}»</Text>}
      {reason !== null && <Text>Motivo: {reason}</Text>}
      {children}
    </Card>
  );
}
