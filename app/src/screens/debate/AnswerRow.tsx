import type { Answer } from '@solapa/contract';
import { ContentBody } from '../../components/content/ContentBody';
import { formatContentTime } from '../../components/content/ContentCard';
import { ContentMenuButton } from '../../components/content/ContentMenuButton';
import { IconButton, Touchable } from '../../components/ui';
import { AnswerLayout, QuotationLine, UnreadDivider } from './AnswerLayout';

interface AnswerRowProps {
  answer: Answer;
  isFirstUnread: boolean;
  isHighlighted: boolean;
  onReply: (answer: Answer) => void;
  onQuotationPress: (answerId: string) => void;
}

export function AnswerRow({
  answer,
  isFirstUnread,
  isHighlighted,
  onReply,
  onQuotationPress,
}: AnswerRowProps) {
  const { user, replyToId, replyTo } = answer;
  return (
    <>
      {isFirstUnread && <UnreadDivider />}
      <AnswerLayout
        author={user}
        detail={formatContentTime(answer)}
        isHighlighted={isHighlighted}
        actions={
          <>
            <IconButton
              label={`Responder a ${user.displayName}`}
              icon="reply"
              variant="plain"
              onPress={() => onReply(answer)}
            />
            <ContentMenuButton content={answer} />
          </>
        }
      >
        {replyToId !== null && !replyTo && <QuotationLine quotation={null} />}
        {replyToId !== null && replyTo && (
          <Touchable
            label={`Ir a la respuesta de ${replyTo.authorName}`}
            accessibilityHint={replyTo.excerpt ?? undefined}
            onPress={() => onQuotationPress(replyToId)}
          >
            <QuotationLine quotation={replyTo} />
          </Touchable>
        )}
        <ContentBody content={answer} />
      </AnswerLayout>
    </>
  );
}
