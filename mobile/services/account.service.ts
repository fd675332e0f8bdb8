import type { Session, Site } from '@dahlia/domain/accounts/signIn';
import type { Profile, User } from '@dahlia/domain/accounts/user';
import { api } from './api';

export const accountService = {
  site: async () => (await api.get<Site>('/site')).data,
  sendCode: (email: string) => api.post('/auth/code', { email }),
  verify: async (email: string, code: string) =>
    (await api.post<Session>('/auth/verify', { email, code })).data,
  appleNonce: async () =>
    (await api.post<{ nonce: string }>('/auth/apple/nonce', {})).data.nonce,
  verifyApple: async (credential: {
    identityToken: string;
    authorizationCode?: string;
    name: string;
  }) => (await api.post<Session>('/auth/apple', credential)).data,
  renew: async () => (await api.post<Session>('/auth/renew', {})).data,
  me: async () => (await api.get<User>('/me')).data,
  updateMe: async (profile: Profile) =>
    (await api.patch<User>('/me', profile)).data,
  deleteMe: () => api.delete('/me'),
  signOut: () => api.post('/auth/sign-out', {}, { timeout: 4_000 }),
};
