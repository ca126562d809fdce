import { SuggestionCard } from '../../components/book/SuggestionCard';
import { getItemId, PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Button, Row, StateMessage, Text } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';
import { formatTimeAgo } from '../../utils/dates';

export function SuggestionQueueScreen({ navigation }: ScreenProps<'SuggestionQueue'>) {
  const { api } = useScope();
  return (
    <Screen title="Sugerencias">
      <PagedList
        query={usePagedQuery(queryKeys.moderation('suggestions'), api.moderation.listSuggestions)}
        getKey={getItemId}
        skeleton="bookRow"
        renderItem={suggestion => (
          <SuggestionCard suggestion={suggestion}>
            <Text variant="caption" color="quiet">
              @{suggestion.user.username} · {formatTimeAgo(suggestion.createdAt)}
            </Text>
            <Row wrap>
              <Button
                label="Rechazar"
                variant="outline"
                compact
                fill
                onPress={() => navigation.navigate('RejectSuggestion', { suggestion })}
              />
              <Button
                label="Unir"
                variant="outline"
                compact
                fill
                onPress={() => navigation.navigate('MergeSuggestion', { suggestion })}
              />
              <Button
                label="Aprobar"
                compact
                fill
                onPress={() =>
                  navigation.navigate('BookEditor', {
                    suggestionId: suggestion.id,
                    values: suggestion,
                  })
                }
              />
            </Row>
          </SuggestionCard>
        )}
        empty={
          <StateMessage
            icon="circle-check"
            title="Nada pendiente"
            message="Las sugerencias nuevas van a aparecer acá."
          />
        }
      />
    </Screen>
  );
}
