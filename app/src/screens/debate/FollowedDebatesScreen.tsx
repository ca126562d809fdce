import type { FollowedDebate } from '@solapa/contract';
import { BookLine } from '../../components/book/BookLine';
import { describeDebateActivity } from '../../components/content/ContentCard';
import { getItemId, PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Badge, Button, Card, Row, StateMessage, Text } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';

function FollowedDebateCard({ debate, onPress }: { debate: FollowedDebate; onPress: () => void }) {
  const question = debate.spoiler
    ? `Debate con spoilers de ${debate.user.displayName}`
    : debate.question;
  const activity = describeDebateActivity(debate);
  const unread = debate.unreadCount > 0 ? `${debate.unreadCount} sin leer` : null;
  return (
    <Card compact>
      <BookLine
        book={debate.book}
        spokenDetail={[question, activity, unread].filter(Boolean).join(', ')}
        onPress={onPress}
      >
        <Text numberOfLines={3}>{question}</Text>
        <Row wrap>
          {unread !== null && <Badge label={unread} color="reading" />}
          <Text variant="caption" color="quiet">
            {activity}
          </Text>
        </Row>
      </BookLine>
    </Card>
  );
}

export function FollowedDebatesScreen({ navigation }: ScreenProps<'FollowedDebates'>) {
  const { api } = useScope();
  return (
    <Screen title="Mis debates">
      <PagedList
        query={usePagedQuery(queryKeys.followedDebates, api.debates.listFollowed)}
        getKey={getItemId}
        skeleton="bookRow"
        renderItem={debate => (
          <FollowedDebateCard
            debate={debate}
            onPress={() => navigation.navigate('Debate', { debateId: debate.id })}
          />
        )}
        empty={
          <StateMessage
            icon="messages-square"
            title="Todavía no seguís debates"
            message="Los que abras o respondas van a aparecer acá."
          >
            <Button
              label="Buscar un libro"
              onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
            />
          </StateMessage>
        }
      />
    </Screen>
  );
}
