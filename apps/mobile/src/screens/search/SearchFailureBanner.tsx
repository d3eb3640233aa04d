import { isOutcomeUnknown, type ApiErrorCode } from '@arribo/core';
import { useTranslation } from 'react-i18next';

import { FailureBanner } from '../../components/FailureBanner';
import { Banner } from '../../ui/Banner';
import { CircleAlertIcon } from '../../ui/icons';

interface SearchFailureBannerProps {
  errorCode: ApiErrorCode;
  isOnline: boolean;
  onRetry(): void;
}

export function SearchFailureBanner({ errorCode, isOnline, onRetry }: SearchFailureBannerProps) {
  const { t } = useTranslation();
  if (!isOutcomeUnknown(errorCode)) return <FailureBanner failure={errorCode} />;
  if (isOnline) return <FailureBanner failure={errorCode} action={{ label: t('common.retry'), onPress: onRetry }} />;
  return (
    <Banner
      tone="danger"
      icon={CircleAlertIcon}
      title={t('search.notSaved.title')}
      message={t('search.notSaved.message')}
    />
  );
}
