import { useTranslation } from 'react-i18next';

import { useNow } from '../hooks/useNow';
import type { Query } from '../hooks/useQuery';
import { useFormatters } from '../i18n/useFormatters';
import { Banner } from '../ui/Banner';
import { WifiOffIcon } from '../ui/icons';
import { FailureBanner } from './FailureBanner';
import { useRetryAction } from './useRetryAction';

interface CacheBannerProps {
  query: Query;
  cachedAt: string;
  timeZone: string;
  offlineMessage?: string;
}

/** Gives the age of cached data while `query` cannot refresh it. */
export function CacheBanner({ query, cachedAt, timeZone, offlineMessage }: CacheBannerProps) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const now = useNow();
  const retryAction = useRetryAction(query);
  if (!query.failure) return null;

  const time = formatInstant(Date.parse(cachedAt), now, timeZone);
  if (query.failure === 'offline') {
    return <Banner tone="warning" icon={WifiOffIcon} title={t('cache.offline', { time })} message={offlineMessage} />;
  }
  return (
    <FailureBanner
      failure={query.failure}
      tone="warning"
      message={t('cache.lastUpdated', { time })}
      action={retryAction}
    />
  );
}
