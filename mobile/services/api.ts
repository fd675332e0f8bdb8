import type { Problem } from '@dahlia/domain/common/refusal';
import { create, isAxiosError, isCancel, type AxiosError } from 'axios';
import { t } from 'i18next';
import { API_URL } from '@/config/server';

/** A call that failed, with a message fit to show. */
export class ApiError extends Error {
  constructor(
    readonly problem: Problem,
    /** Undefined if no reply came. */
    readonly status?: number
  ) {
    super(problem.message);
  }
}

/** No signal, a time-out, or a server that is down. */
export const isUnreachable = (error: unknown): boolean =>
  error instanceof ApiError && (error.status ?? 500) >= 500;

export const api = create({ baseURL: API_URL, timeout: 15_000 });

let onTokenRefused: (header: unknown) => void = () => undefined;

/** Sends this token with every call, and reports when the server ends it. */
export function sendToken(token: string | null, onEnded: () => void): void {
  const header = token && `Bearer ${token}`;
  api.defaults.headers.common.Authorization = header;
  // A late reply about an earlier token says nothing about this one.
  onTokenRefused = sent => header && sent === header && onEnded();
}

function problemIn({ response }: AxiosError<Partial<Problem>>): Problem {
  if (!response) return { code: 'offline', message: t('connection.none') };
  const { code, message, field, editId } = response.data ?? {};
  return code && message
    ? { code, message, field, editId }
    : { code: 'server_error', message: t('connection.serverFailed') };
}

api.interceptors.response.use(undefined, (error: unknown) => {
  if (isCancel(error) || !isAxiosError<Partial<Problem>>(error)) throw error;
  const status = error.response?.status;
  if (status === 401) onTokenRefused(error.config?.headers.Authorization);
  throw new ApiError(problemIn(error), status);
});
