import { useTranslation } from 'react-i18next';

import type { Query } from '../hooks/useQuery';

/** Returns a banner action that refetches `query`, and shows its progress. */
export function useRetryAction({ isLoading, refetch }: Query) {
  const { t } = useTranslation();
  return { label: isLoading ? t('common.updating') : t('common.retry'), onPress: refetch };
}
