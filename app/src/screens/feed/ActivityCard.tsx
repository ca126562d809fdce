import type { Activity, ActivityType, Answer, ReadingStatus } from '@solapa/contract';
import { BookInset } from '../../components/book/BookLine';
import { ContentCard } from '../../components/content/ContentCard';
import { ReaderRow } from '../../components/ReaderRow';
import { Badge, Card, ListRow, Stars } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';
import { formatTimeAgo } from '../../utils/dates';

const VERBS: Record<ActivityType | ReadingStatus, string> = {
  review: 'reseñó',
  post: 'publicó',
  debate: 'abrió un debate',
  answer: 'respondió',
  video: 'subió un video',
  rating: 'calificó',
  status: 'actualizó su biblioteca',
  want: 'quiere leer',
  reading: 'empezó a leer',
  read: 'terminó de leer',
  dnf: 'no lo terminó',
};

/** In the feed an answer appears outside its debate, so it inherits the debate's warning. */
function getInheritedWarning({ debate }: Activity): string | undefined {
  if (debate?.question === null) return 'Spoiler';
  return debate?.upToChapter ? `Hasta el cap. ${debate.upToChapter}` : undefined;
}

function AnswerLink({ answer, question }: { answer: Answer; question: string | undefined }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      label="Ver en el debate"
      detail={question}
      icon="messages-square"
      navigates
      onPress={() =>
        navigation.navigate('Debate', { debateId: answer.debateId, answerId: answer.id })
      }
    />
  );
}

export function ActivityCard({ activity }: { activity: Activity }) {
  const { content, book, user, stars, source, debate } = activity;
  const verb = VERBS[activity.status ?? activity.type];
  const bookContext = (
    <>
      <BookInset book={book} />
      {source === 'book' && <Badge label="De un libro que seguís" icon="bell" />}
    </>
  );

  if (content) {
    return (
      <ContentCard content={content} verb={verb} warning={getInheritedWarning(activity)}>
        {bookContext}
        {content.kind === 'answer' && (
          <AnswerLink answer={content} question={debate?.question ?? undefined} />
        )}
      </ContentCard>
    );
  }
  return (
    <Card>
      <ReaderRow reader={user} detail={`${verb} · ${formatTimeAgo(activity.createdAt)}`} />
      {stars !== null && <Stars value={stars} size={18} />}
      {bookContext}
    </Card>
  );
}
