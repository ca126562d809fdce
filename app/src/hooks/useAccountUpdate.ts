import type { Account } from '@solapa/contract';
import { useRuntime, useScope } from '../context/runtime';
import { queryKeys } from '../services/queryKeys';

/** Returns a function that takes the account that a write responded with, and shows it everywhere. */
export function useAccountUpdate(): (account: Account) => void {
  const scope = useScope();
  const { sessions } = useRuntime();
  return account => {
    sessions.saveAccount(scope, account);
    scope.queryClient.setQueryData(queryKeys.account, account);
    void scope.queryClient.invalidateQueries({ queryKey: queryKeys.reader(account.id) });
  };
}
