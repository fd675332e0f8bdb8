import { Refusal, type Problem } from '@dahlia/domain/common/refusal';
import { t } from 'i18next';
import { ApiError } from './api';

/** Words for any failure: a rule's, the server's, or the device's own. */
export function problemOf(error: unknown): Problem {
  if (error instanceof Refusal) return error.toProblem();
  if (error instanceof ApiError) return error.problem;
  console.error(error);
  return { code: 'device_failed', message: t('connection.deviceFailed') };
}
