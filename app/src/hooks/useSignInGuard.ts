import { useAccount } from '../context/runtime';
import { useAppNavigation } from '../navigation/routes';

/** Returns a wrapper for handlers that write: for a visitor, it opens sign-in instead. */
export function useSignInGuard() {
  const account = useAccount();
  const navigation = useAppNavigation();
  return <Inputs extends unknown[]>(handler: (...inputs: Inputs) => unknown) =>
    (...inputs: Inputs): void => {
      if (account) handler(...inputs);
      else navigation.navigate('Welcome');
    };
}
