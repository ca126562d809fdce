import { useQuery } from '@tanstack/react-query';
import { useScope } from '../../context/runtime';
import { queryKeys } from '../../services/queryKeys';

export function useReadingGoal(year: number): number | null {
  const { api } = useScope();
  const { data } = useQuery({
    queryKey: queryKeys.goals,
    queryFn: api.library.listGoals,
    staleTime: 60_000,
  });
  return data?.items.find(goal => goal.year === year)?.bookCount ?? null;
}
