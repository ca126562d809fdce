import type {
  Account,
  AccountUpdate,
  ResetConfirmationInput,
  ServiceInfo,
  Session,
  SignInInput,
  SignUpInput,
} from '@solapa/contract';
import type { LocalFile } from '../appServices';
import type { HttpClient } from './httpClient';

export function createAccountEndpoints(http: HttpClient) {
  return {
    signUp: (input: SignUpInput) => http.post<Session>('/auth/signup', input),
    signIn: (input: SignInInput) => http.post<Session>('/auth/login', input),
    signOut: () => http.post('/auth/logout'),
    requestReset: (email: string) => http.post('/auth/reset', { email }),
    confirmReset: (input: ResetConfirmationInput) => http.post('/auth/reset/confirm', input),
    getAccount: () => http.get<Account>('/account'),
    updateAccount: (update: AccountUpdate) => http.patch<Account>('/account', update),
    deleteAccount: (password: string) => http.delete('/account', { password }),
    uploadAvatar: (file: LocalFile) =>
      http.upload<Account>({ method: 'put', url: '/account/avatar' }, file),
    deleteAvatar: () => http.delete<Account>('/account/avatar'),
    getServiceInfo: () => http.get<ServiceInfo>('/info'),
  };
}
