import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns `getErrorMessage(error)`: the wording for `error.code`, or a general one for any other error. */
export function useErrorMessage() {
  const { t } = useTranslation('errors');

  return useCallback(error => t([`errors:${error?.code}`, 'unknown']), [t]);
}
