import type { Booking } from '@arribo/core';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { isReceiptOutdated, selectReceiptFile } from '../../store/receiptsSlice';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ChevronRightIcon, QrCodeIcon } from '../../ui/icons';
import { ListItem } from '../../ui/ListItem';
import { Touchable } from '../../ui/Touchable';

export function ReceiptLink({ booking, onPress }: { booking: Booking; onPress(): void }) {
  const { t } = useTranslation();
  const file = useAppSelector((state) => selectReceiptFile(state, booking.id));
  const isReadyForGate = booking.status === 'assigned' && file && !isReceiptOutdated(file.version, booking);
  return (
    <Touchable onPress={onPress}>
      <Card>
        <ListItem
          icon={QrCodeIcon}
          title={t('receipt.title')}
          description={t(`trip.receipt.${isReadyForGate ? 'saved' : booking.status}`)}
        >
          <Icon icon={ChevronRightIcon} color="textSecondary" />
        </ListItem>
      </Card>
    </Touchable>
  );
}
