import { i18n } from '@/config/i18n';
import { getErrorCode } from '@/services/api';

/** Returns the user's message for a failed account or team request. */
export function describeError(error: unknown): string {
  const messages: Record<string, string> = i18n.t('auth.errors', { returnObjects: true });
  return messages[getErrorCode(error)] ?? i18n.t('auth.errors.unexpected');
}
