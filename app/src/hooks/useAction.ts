import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { showErrorToast } from '../utils/toast';

/**
 * A write whose failure is shown as a toast. `staleKeys` are refetched either way, since a failure
 * often means that the screen was out of date.
 */
export function useAction<Input = void>(
  write: (input: Input) => Promise<unknown>,
  staleKeys: QueryKey[] = [],
) {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => write(input),
    onError: showErrorToast,
    onSettled: () =>
      Promise.all(staleKeys.map(queryKey => queryClient.invalidateQueries({ queryKey }))),
  });
  return { run: (input: Input) => mutate(input), isPending };
}
