import { askConfirmation, Column, IconButton, Notice, Text } from '../../components/ui';
import { useRequiredAccount } from '../../context/runtime';
import { AnswerLayout, QuotationLine } from './AnswerLayout';
import type { OutgoingAnswer } from './useAnswerOutbox';

interface OutgoingAnswerRowProps {
  outgoing: OutgoingAnswer;
  isSending: boolean;
  onRetry: () => unknown;
  onDiscard: () => void;
}

export function OutgoingAnswerRow({
  outgoing,
  isSending,
  onRetry,
  onDiscard,
}: OutgoingAnswerRowProps) {
  async function confirmDiscard() {
    const confirmation = {
      title: '¿Descartar la respuesta?',
      message: 'No se envió, así que su texto se pierde.',
      confirmLabel: 'Descartar',
      destructive: true,
    };
    if (await askConfirmation(confirmation)) onDiscard();
  }

  return (
    <AnswerLayout
      author={useRequiredAccount()}
      detail={isSending ? 'enviando…' : 'sin enviar'}
      actions={
        !isSending && (
          <IconButton
            label="Descartar la respuesta"
            icon="trash"
            variant="plain"
            onPress={confirmDiscard}
          />
        )
      }
    >
      <Column gap="xs">
        {!isSending && (
          <Notice
            isError
            message={outgoing.failure ?? 'No llegó a enviarse.'}
            action={{ label: 'Reintentar', onPress: onRetry }}
          />
        )}
        {outgoing.replyTo && <QuotationLine quotation={outgoing.replyTo} />}
        <Text color="quiet" selectable>
          {outgoing.body}
        </Text>
      </Column>
    </AnswerLayout>
  );
}
