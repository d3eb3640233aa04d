import { useTranslation } from 'react-i18next';

import type { ReceiptState } from './useReceipt';
import { useRetryAction } from '../../components/useRetryAction';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../../ui/Banner';
import { CircleAlertIcon, CloudOffIcon, TriangleAlertIcon, WifiOffIcon } from '../../ui/icons';

/** Shows the most serious problem with the PDF on screen, if there is one. */
export function ReceiptBanner({ receipt }: { receipt: ReceiptState }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { booking, pdf, query, isOutdated, hasShareFailed } = receipt;
  const isOffline = query.failure === 'offline';
  const retryAction = useRetryAction(query);
  const action = isOffline ? undefined : retryAction;
  if (!pdf) return null;

  if (isOutdated) {
    const title = t('receipt.outdated.title', { status: t(`status.${booking.status}`) });
    return (
      <Banner
        tone="danger"
        icon={TriangleAlertIcon}
        title={title}
        message={t('receipt.outdated.message')}
        action={action}
      />
    );
  }
  if (!pdf.localPath) {
    return (
      <Banner
        tone="danger"
        icon={CircleAlertIcon}
        {...t('receipt.saveFailed', { returnObjects: true })}
        action={action}
      />
    );
  }
  if (hasShareFailed) {
    return <Banner tone="danger" icon={CircleAlertIcon} {...t('receipt.shareFailed', { returnObjects: true })} />;
  }
  if (!query.failure) return null;
  return (
    <Banner
      tone="warning"
      icon={isOffline ? WifiOffIcon : CloudOffIcon}
      title={t('receipt.cachedCopy', { time: formatInstant(Date.parse(pdf.downloadedAt), booking.timeZone) })}
      message={isOffline ? undefined : t('receipt.notChecked')}
      action={action}
    />
  );
}
