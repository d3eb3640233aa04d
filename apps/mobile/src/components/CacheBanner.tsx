import { useTranslation } from 'react-i18next';

import { FailureBanner } from './FailureBanner';
import { useRetryAction } from './useRetryAction';
import { useFormatters } from '../hooks/useFormatters';
import { useNow } from '../hooks/useNow';
import type { Query } from '../hooks/useQuery';
import { isCacheStale } from '../store/cacheAge';
import { Banner } from '../ui/Banner';
import { RotateCwIcon, WifiOffIcon } from '../ui/icons';

interface CacheBannerProps {
  query: Query;
  cachedAt: string;
  timeZone: string;
  offlineMessage?: string;
}

/** Gives the age of cached data that `query` has not refreshed. */
export function CacheBanner({ query, cachedAt, timeZone, offlineMessage }: CacheBannerProps) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const now = useNow();
  const retryAction = useRetryAction(query);
  const time = formatInstant(Date.parse(cachedAt), timeZone);
  const message = t('cache.lastUpdated', { time });

  if (!query.failure) {
    if (!query.isLoading || !isCacheStale(cachedAt, now)) return null;
    return <Banner tone="neutral" icon={RotateCwIcon} title={t('common.updating')} message={message} />;
  }
  if (query.failure === 'offline') {
    return <Banner tone="warning" icon={WifiOffIcon} title={t('cache.offline', { time })} message={offlineMessage} />;
  }
  return <FailureBanner failure={query.failure} tone="warning" message={message} action={retryAction} />;
}
