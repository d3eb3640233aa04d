import type { Booking, Terminal } from '@arribo/core';
import { useTranslation } from 'react-i18next';

import { BookingDetails } from './BookingDetails';
import { FailureBanner } from '../../components/FailureBanner';
import { SlotCard } from '../../components/SlotCard';
import { useFailureText } from '../../components/useFailureText';
import { EmptyState } from '../../ui/EmptyState';
import { CalendarPlusIcon } from '../../ui/icons';

interface CurrentSlotProps {
  currentBooking: Booking | null;
  terminal: Terminal;
  isTripOpen: boolean;
}

export function CurrentSlot({ currentBooking, terminal, isTripOpen }: CurrentSlotProps) {
  const { t } = useTranslation();
  const closedText = useFailureText('trip_closed');

  if (currentBooking) {
    return (
      <>
        {!isTripOpen && currentBooking.status !== 'completed' && <FailureBanner failure="trip_closed" tone="neutral" />}
        <SlotCard slot={currentBooking.slot} terminal={terminal} status={currentBooking.status}>
          <BookingDetails booking={currentBooking} />
        </SlotCard>
      </>
    );
  }
  if (!isTripOpen) return <EmptyState {...closedText} />;
  return (
    <EmptyState
      icon={CalendarPlusIcon}
      title={t('trip.noSlot.title')}
      message={t('trip.noSlot.message', { terminal: terminal.name })}
    />
  );
}
