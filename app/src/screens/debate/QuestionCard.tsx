import { formatCount, type DebateDetail } from '@solapa/contract';
import { BookInset } from '../../components/book/BookLine';
import { ContentBody } from '../../components/content/ContentBody';
import { formatContentTime } from '../../components/content/ContentCard';
import { ContentMenuButton } from '../../components/content/ContentMenuButton';
import { ReaderRow } from '../../components/ReaderRow';
import { Toolbar } from '../../components/Screen';
import { Card } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';

export function QuestionCard({ debate }: { debate: DebateDetail }) {
  const navigation = useAppNavigation();
  return (
    <Toolbar>
      <Card>
        <BookInset book={debate.book} />
        <ContentBody content={debate} />
        <ReaderRow
          reader={debate.user}
          detail={`${formatContentTime(debate)} · ${formatCount(debate.answerCount, 'respuesta')}`}
        >
          <ContentMenuButton content={debate} onDeleted={() => navigation.goBack()} />
        </ReaderRow>
      </Card>
    </Toolbar>
  );
}
