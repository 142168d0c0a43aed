import { t } from 'i18next';

import { toAppError } from '../domain/errors';

/** Returns the localized text for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const { code, values } = toAppError(error);
  return t(`errors.${code}`, { replace: values });
}
