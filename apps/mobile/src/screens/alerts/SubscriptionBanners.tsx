import { useTranslation } from 'react-i18next';

import { FailureBanner } from '../../components/FailureBanner';
import { useServices } from '../../services/ServicesContext';
import type { AlertSubscription } from '../../store/alertsSlice';
import { selectHasTokenError, selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { BellOffIcon } from '../../ui/icons';

/** Explains each distinct reason why a subscription is not active. */
export function SubscriptionBanners({ subscriptions }: { subscriptions: AlertSubscription[] }) {
  const { t } = useTranslation();
  const { systemLinks } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const hasTokenError = useAppSelector(selectHasTokenError);
  const isRegistrationPending = subscriptions.some(({ enabled, syncState }) => enabled && syncState === 'pending');
  const failures = new Set(subscriptions.flatMap(({ failure }) => failure ?? []));
  const settingsAction = { label: t('alerts.openSettings'), onPress: () => systemLinks.openSettings() };

  return (
    <>
      {!isOnline && <FailureBanner failure="offline" message={t('alerts.offline')} />}
      {isOnline && hasTokenError && isRegistrationPending && (
        <Banner
          tone="warning"
          icon={BellOffIcon}
          title={t('alerts.tokenError.title')}
          message={t('alerts.tokenError.message')}
        />
      )}
      {[...failures].map((failure) => (
        <Banner
          key={failure}
          tone="warning"
          icon={BellOffIcon}
          title={t(`alerts.failure.${failure}.title`)}
          message={t(`alerts.failure.${failure}.message`)}
          action={failure === 'permission_denied' ? settingsAction : undefined}
        />
      ))}
    </>
  );
}
