import { useQuery } from '@tanstack/react-query';
import { isRefusedRequest, QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useScope } from '../../context/runtime';
import type { ScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';
import { Thread } from './Thread';

export function DebateScreen({ route }: ScreenProps<'Debate'>) {
  const { debateId, answerId } = route.params;
  const { api } = useScope();
  // Not cached between visits, so that each one starts from the current read marker.
  const query = useQuery({
    queryKey: queryKeys.debate(debateId),
    queryFn: () => api.debates.getDebate(debateId),
    gcTime: 0,
  });

  if (query.data && !isRefusedRequest(query.error))
    return <Thread key={`${debateId}:${answerId}`} debate={query.data} linkedAnswerId={answerId} />;
  return (
    <Screen title="Debate">
      <QueryFallback query={query} />
    </Screen>
  );
}
